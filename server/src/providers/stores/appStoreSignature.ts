import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

/** The SHA-256 fingerprint of Apple Root CA - G3. */
export const APPLE_ROOT_FINGERPRINT =
  '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

// Without these marker extensions, any certificate that Apple issued to anyone could sign a receipt.
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .base64()
  .transform(encoded => new X509Certificate(Buffer.from(encoded, 'base64')));
const headerSchema = z.object({
  x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]),
});
const payloadSchema = z.looseObject({ signedDate: z.number().pipe(z.coerce.date()) });

type CertificateChain = z.output<typeof headerSchema>['x5c'];

async function assertTrustedChain(
  [leaf, intermediate, root]: CertificateChain,
  rootFingerprint: string,
  date: Date,
): Promise<void> {
  if (Buffer.from(await root.getThumbprint('SHA-256')).toString('hex') !== rootFingerprint)
    throw new Error('The root certificate in x5c is not the pinned root');
  if (!intermediate.getExtension(BasicConstraintsExtension)?.ca)
    throw new Error('The intermediate certificate in x5c is not a CA');
  if (
    !intermediate.getExtension(INTERMEDIATE_AUTHORITY_OID) ||
    !leaf.getExtension(RECEIPT_SIGNER_OID)
  )
    throw new Error('A certificate in x5c lacks its App Store extension');

  const results = await Promise.all([
    leaf.verify({ publicKey: intermediate.publicKey, date }),
    intermediate.verify({ publicKey: root.publicKey, date }),
    root.verify({ date }),
  ]);
  if (results.includes(false))
    throw new Error('A certificate in x5c has a wrong signature or is not valid at signedDate');
}

/** Returns the payload of a compact JWS that the App Store signed. Throws for any other input. */
export async function verifyAppStoreSignature(
  jws: string,
  rootFingerprint: string,
): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const payload = payloadSchema.parse(decodeJwt(jws));
  await assertTrustedChain(x5c, rootFingerprint, payload.signedDate);
  const leafKey = await importX509(x5c[0].toString('pem'), 'ES256');
  await compactVerify(jws, leafKey, { algorithms: ['ES256'] });
  return payload;
}
