import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../device';

const LINK_PREFIX = 'vencejo://';

/** The platform keeps reporting the launch URL, but it must be handled only once. */
let isInitialUrlConsumed = false;

/** Calls `onLink` with the path and query of each `vencejo://` link. */
export function useAppLinks(onLink: (path: string) => void): void {
  const { links } = useDevice();
  const handleUrl = useEffectEvent((url: string | null) => {
    if (url?.startsWith(LINK_PREFIX)) onLink(url.slice(LINK_PREFIX.length));
  });
  useEffect(() => {
    if (!isInitialUrlConsumed) void links.getInitialUrl().then(url => handleUrl(url));
    isInitialUrlConsumed = true;
    return links.subscribe(url => handleUrl(url));
  }, [links]);
}
