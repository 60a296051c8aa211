import { createHash } from 'node:crypto';

const DIGEST_LENGTH = 20;

export function computeDigest(...parts: string[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part).update('\n');
  return hash.digest('hex').slice(0, DIGEST_LENGTH);
}
