import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

export async function readGeodataFile(directory: string, fileName: string): Promise<string> {
  const bytes = await promisify(gunzip)(await readFile(join(directory, fileName)));
  return bytes.toString('utf8');
}
