import { base64url, decodeProtectedHeader } from 'jose';
import { expect, test } from 'vitest';
import {
  APPLE_ROOT_FINGERPRINT,
  verifyAppStoreSignature,
} from '../../src/providers/stores/appStoreSignature';
import { createAppStoreSigner } from '../support/stores/appStoreSigner';
import type { ChainDefects } from '../support/stores/appStoreSigner';

function replaceSegment(jws: string, index: number, value: object) {
  return jws
    .split('.')
    .with(index, base64url.encode(JSON.stringify(value)))
    .join('.');
}

test('returns the payload of a JWS with a valid chain', async () => {
  const { signPayload, rootFingerprint } = await createAppStoreSigner();
  const payload = await verifyAppStoreSignature(
    await signPayload({ productId: 'pro' }),
    rootFingerprint,
  );
  expect(payload).toMatchObject({ productId: 'pro' });
});

test('accepts a certificate that expired after signedDate', async () => {
  const { signPayload, rootFingerprint } = await createAppStoreSigner({ isLeafExpired: true });
  const jws = await signPayload({ productId: 'pro', signedDate: Date.parse('2020-06-01') });
  expect(await verifyAppStoreSignature(jws, rootFingerprint)).toMatchObject({ productId: 'pro' });
});

test("rejects a root other than Apple's", async () => {
  const { signPayload } = await createAppStoreSigner();
  await expect(
    verifyAppStoreSignature(await signPayload({}), APPLE_ROOT_FINGERPRINT),
  ).rejects.toThrow('not the pinned root');
});

test.each<[ChainDefects, string]>([
  [{ omitLeafExtension: true }, 'lacks its App Store extension'],
  [{ omitIntermediateExtension: true }, 'lacks its App Store extension'],
  [{ isIntermediateNotCa: true }, 'is not a CA'],
  [{ isLeafSelfSigned: true }, 'wrong signature'],
  [{ isIntermediateSelfSigned: true }, 'wrong signature'],
  [{ isLeafExpired: true }, 'not valid at signedDate'],
])('rejects a chain with %o', async (defects, expectedMessage) => {
  const { signPayload, rootFingerprint } = await createAppStoreSigner(defects);
  await expect(verifyAppStoreSignature(await signPayload({}), rootFingerprint)).rejects.toThrow(
    expectedMessage,
  );
});

test('rejects a payload that was changed after signing', async () => {
  const { signPayload, rootFingerprint } = await createAppStoreSigner();
  const jws = replaceSegment(await signPayload({ productId: 'pro' }), 1, {
    productId: 'business',
    signedDate: Date.now(),
  });
  await expect(verifyAppStoreSignature(jws, rootFingerprint)).rejects.toThrow(
    'signature verification failed',
  );
});

test.each(['none', 'HS256'])('rejects the algorithm %s', async alg => {
  const { signPayload, rootFingerprint } = await createAppStoreSigner();
  const signed = await signPayload({});
  const jws = replaceSegment(signed, 0, { ...decodeProtectedHeader(signed), alg });
  await expect(verifyAppStoreSignature(jws, rootFingerprint)).rejects.toThrow('not allowed');
});
