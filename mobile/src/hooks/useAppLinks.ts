import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../device';
import { useSessionManager } from '../session';

const LINK_PREFIX = 'vencejo://';

/**
 * The platform keeps reporting the launch URL, but it must be handled once per launch. Android can
 * launch the app again in a running process, so each launch is identified by its session manager.
 */
const handledLaunches = new WeakSet<object>();

/** Calls `onLink` with the path and query of each `vencejo://` link. */
export function useAppLinks(onLink: (path: string) => void): void {
  const { links } = useDevice();
  const sessionManager = useSessionManager();
  const handleUrl = useEffectEvent((url: string | null) => {
    if (url?.startsWith(LINK_PREFIX)) onLink(url.slice(LINK_PREFIX.length));
  });
  useEffect(() => {
    if (!handledLaunches.has(sessionManager))
      void links.getInitialUrl().then(url => handleUrl(url));
    handledLaunches.add(sessionManager);
    return links.subscribe(url => handleUrl(url));
  }, [links, sessionManager]);
}
