import type { Credential } from '../records';
import { countDaysBetween } from '../time';

/** A certificate can be renewed by a refresher course only before it expires. */
const EXPIRING_SOON_DAYS = 60;

export type CredentialExpiryState = 'expired' | 'expiringSoon' | 'valid';

/** A credential is valid through the whole of its `expiresOn` date. */
export function getCredentialExpiryState(
  { expiresOn }: Pick<Credential, 'expiresOn'>,
  today: string,
): CredentialExpiryState {
  if (expiresOn === null) return 'valid';
  if (expiresOn < today) return 'expired';
  return countDaysBetween(today, expiresOn) <= EXPIRING_SOON_DAYS ? 'expiringSoon' : 'valid';
}
