import type { ZoneContact } from '@vencejo/core';

/** A contact can come from a team mate's stored flight, so its value never chooses the scheme. */
export function getContactUrl({ kind, value }: ZoneContact): string {
  switch (kind) {
    case 'email':
      return `mailto:${value.split('@').map(encodeURIComponent).join('@')}`;
    case 'phone':
      return `tel:${value.replace(/[^\d+]/g, '')}`;
    case 'link':
      return /^https?:\/\//i.test(value) ? value : `https://${value}`;
  }
}

/** Published links are long and differ only at the end, so a link shows its last segment and host. */
export function describeContact({ kind, value }: ZoneContact): { title: string; host?: string } {
  if (kind !== 'link') return { title: value };
  const [host = value, ...segments] = value
    .replace(/^https?:|[?#].*/gi, '')
    .split('/')
    .filter(Boolean);
  const lastSegment = segments.at(-1);
  return lastSegment ? { title: lastSegment.replace(/[-_]|%20/g, ' '), host } : { title: host };
}
