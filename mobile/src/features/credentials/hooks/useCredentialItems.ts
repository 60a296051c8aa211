import { countDaysBetween, getCredentialExpiryState } from '@vencejo/core';
import type { Credential, CredentialExpiryState } from '@vencejo/core';
import { useMemo } from 'react';
import { useToday } from '../../../hooks';
import { i18n, useFormatter } from '../../../i18n';
import type { Formatter } from '../../../i18n';
import { useRecords } from '../../../store';

export const EXPIRY_TONES = {
  expired: 'danger',
  expiringSoon: 'warning',
  valid: 'success',
} as const;

export interface CredentialItem extends Credential {
  expiryState: CredentialExpiryState;
  expiryLabel: string;
}

function describeExpiry(credential: Credential, today: string, formatter: Formatter): string {
  const { expiresOn } = credential;
  if (expiresOn === null) return i18n.t('credentials.expiry.never');
  if (expiresOn === today) return i18n.t('credentials.expiry.today');
  switch (getCredentialExpiryState(credential, today)) {
    case 'expired':
      return i18n.t('credentials.expiry.expired', { date: formatter.formatDate(expiresOn) });
    case 'expiringSoon':
      return i18n.t('credentials.expiry.inDays', { count: countDaysBetween(today, expiresOn) });
    case 'valid':
      return i18n.t('credentials.expiry.validUntil', { date: formatter.formatDate(expiresOn) });
  }
}

function getExpiryMs({ expiresOn }: Credential): number {
  return expiresOn === null ? Number.MAX_SAFE_INTEGER : Date.parse(expiresOn);
}

/** The pilot's credentials, earliest expiry first. */
export function useCredentialItems(): CredentialItem[] {
  const credentials = useRecords('credential');
  const formatter = useFormatter();
  const today = useToday();
  return useMemo(
    () =>
      credentials
        .map(credential => ({
          ...credential,
          expiryState: getCredentialExpiryState(credential, today),
          expiryLabel: describeExpiry(credential, today, formatter),
        }))
        .sort((first, second) => getExpiryMs(first) - getExpiryMs(second)),
    [credentials, formatter, today],
  );
}
