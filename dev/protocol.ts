/** While this cookie is true, the dev server drops the browser's API connections. */
export const OFFLINE_COOKIE = 'vencejo-offline';

/** A message on this broadcast channel opens a link in the running app. */
export const LINK_CHANNEL = 'vencejo-links';

/** The URL that shows the app alone, optionally launched by a `vencejo://` link. */
export function getAppUrl(launchLink?: string | null): string {
  return launchLink ? `/?app&link=${encodeURIComponent(launchLink)}` : '/?app';
}

/** The app link that the page behind a sign-in mail's link would open. */
export function toAppLink(mailText: string): string | null {
  const token = /token=([\w-]+)/.exec(mailText)?.[1];
  return token ? `vencejo://sign-in?token=${token}` : null;
}
