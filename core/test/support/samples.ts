import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';

/** Tests on recorded provider data use `describe.skipIf(!HAS_SAMPLES)`. */
export const HAS_SAMPLES = Boolean(process.env.SAMPLES_DIR);

export function getSamplePath(relativePath: string) {
  return resolve(process.env.SAMPLES_DIR!, relativePath);
}

export function readSampleText(relativePath: string) {
  const bytes = readFileSync(getSamplePath(relativePath));
  return (relativePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
}

export function readSampleJson(relativePath: string) {
  return JSON.parse(readSampleText(relativePath));
}
