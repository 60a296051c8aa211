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
