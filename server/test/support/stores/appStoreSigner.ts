import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { createHash } from 'node:crypto';

const DER_NULL = new Uint8Array([5, 0]);

/** Each option produces one defect in an otherwise valid chain. */
export interface ChainDefects {
  omitLeafExtension?: boolean;
  omitIntermediateExtension?: boolean;
  isIntermediateNotCa?: boolean;
  isLeafSelfSigned?: boolean;
  isIntermediateSelfSigned?: boolean;
  isLeafExpired?: boolean;
}

function generateKeys(namedCurve: string) {
  return crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, ['sign', 'verify']);
}
type KeyPair = Awaited<ReturnType<typeof generateKeys>>;

function issueCertificate(
  subject: KeyPair,
  issuer: KeyPair,
  extensions: Extension[],
  notAfter = '2049-01-01',
) {
  return X509CertificateGenerator.create({
    subject: 'CN=Vencejo test',
    issuer: 'CN=Vencejo test',
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(notAfter),
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    publicKey: subject.publicKey,
    signingKey: issuer.privateKey,
    extensions,
  });
}

function createMarkers(oid: string, isOmitted = false) {
  return isOmitted ? [] : [new Extension(oid, false, DER_NULL)];
}

/** Signs payloads as the App Store does, under a newly generated root certificate. */
export async function createAppStoreSigner(defects: ChainDefects = {}) {
  const [leaf, intermediate, root] = await Promise.all([
    generateKeys('P-256'),
    generateKeys('P-384'),
    generateKeys('P-384'),
  ]);
  const chain = await Promise.all([
    issueCertificate(
      leaf,
      defects.isLeafSelfSigned ? leaf : intermediate,
      createMarkers('1.2.840.113635.100.6.11.1', defects.omitLeafExtension),
      defects.isLeafExpired ? '2021-01-01' : undefined,
    ),
    issueCertificate(intermediate, defects.isIntermediateSelfSigned ? intermediate : root, [
      new BasicConstraintsExtension(!defects.isIntermediateNotCa),
      ...createMarkers('1.2.840.113635.100.6.2.1', defects.omitIntermediateExtension),
    ]),
    issueCertificate(root, root, [new BasicConstraintsExtension(true)]),
  ]);
  const x5c = chain.map(certificate => certificate.toString('base64'));
  return {
    rootFingerprint: createHash('sha256').update(Buffer.from(chain[2].rawData)).digest('hex'),
    signPayload: (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
