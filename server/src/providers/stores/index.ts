import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Settings } from '../../settings';
import { AppStoreVerifier } from './appStore';
import { APPLE_ROOT_FINGERPRINT } from './appStoreSignature';
import { createAccessTokenSource } from './googleAccessToken';
import { GooglePlayVerifier } from './googlePlay';
import type { StoreVerifier, StoreVerifiers } from './storeVerifier';

export { InvalidReceiptError } from './storeVerifier';
export type { StoreSubscription, StoreVerifiers } from './storeVerifier';

type StoreSettingName = Extract<keyof Settings, `APP_STORE_${string}` | `GOOGLE_${string}`>;

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

function requireSetting(settings: Settings, name: StoreSettingName): string {
  const value = settings[name];
  if (!value) throw new Error(`Invalid settings: ${name} is required when its store's URL is set`);
  return value;
}

function createAppStoreVerifier(
  settings: Settings,
  rootFingerprint: string,
): StoreVerifier | undefined {
  if (!settings.APP_STORE_URL) return undefined;
  return new AppStoreVerifier({
    origin: settings.APP_STORE_URL,
    sandboxOrigin: settings.APP_STORE_SANDBOX_URL,
    issuerId: requireSetting(settings, 'APP_STORE_ISSUER_ID'),
    keyId: requireSetting(settings, 'APP_STORE_KEY_ID'),
    privateKey: createPrivateKey(readFileSync(requireSetting(settings, 'APP_STORE_KEY_FILE'))),
    rootFingerprint,
  });
}

function createGooglePlayVerifier(settings: Settings): StoreVerifier | undefined {
  if (!settings.GOOGLE_PLAY_URL) return undefined;
  const keyJson = readFileSync(requireSetting(settings, 'GOOGLE_PLAY_KEY_FILE'), 'utf8');
  const key = serviceAccountKeySchema.parse(JSON.parse(keyJson));
  const getAccessToken = createAccessTokenSource(requireSetting(settings, 'GOOGLE_OAUTH_URL'), {
    email: key.client_email,
    privateKey: createPrivateKey(key.private_key),
  });
  return new GooglePlayVerifier(settings.GOOGLE_PLAY_URL, getAccessToken);
}

/** A store without a URL gets no verifier. One that is partly configured throws. */
export function createStoreVerifiers(
  settings: Settings,
  appleRootFingerprint = APPLE_ROOT_FINGERPRINT,
): StoreVerifiers {
  return {
    apple: createAppStoreVerifier(settings, appleRootFingerprint),
    google: createGooglePlayVerifier(settings),
  };
}
