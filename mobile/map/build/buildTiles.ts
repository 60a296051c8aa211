import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PACK_CALLBACK, RELIEF_FILE } from '../shared/tilePacks';
import { cutTiles } from './cutTiles';
import { BOUNDARIES_PATH, readSources } from './sources';

const DIGEST_FILE = 'inputs.sha256';
const BUILDER_FILES = ['buildTiles.ts', 'cutTiles.ts', 'sources.ts', '../shared/tilePacks.ts'];

async function computeInputDigest(geodataDirectory: string): Promise<string> {
  const dataFiles = (await readdir(geodataDirectory)).filter(name => /\.(gz|jpg)$/.test(name));
  const hash = createHash('sha256');
  for (const path of [
    ...dataFiles.sort().map(name => join(geodataDirectory, name)),
    ...BUILDER_FILES.map(name => new URL(name, import.meta.url)),
    BOUNDARIES_PATH,
  ])
    hash.update(await readFile(path));
  return hash.digest('hex');
}

/** Does nothing when `outputDirectory` was built from the same data by the same code. */
export async function buildTiles(geodataDirectory: string, outputDirectory: string): Promise<void> {
  const digest = await computeInputDigest(geodataDirectory);
  const digestPath = join(outputDirectory, DIGEST_FILE);
  if (existsSync(digestPath) && (await readFile(digestPath, 'utf8')) === digest) return;

  const packs = cutTiles(readSources(geodataDirectory));
  const relief = await readFile(join(geodataDirectory, RELIEF_FILE));
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, pack] of packs)
    await writeFile(
      join(outputDirectory, `${name}.js`),
      `${PACK_CALLBACK}(${JSON.stringify(pack)});`,
    );
  await writeFile(join(outputDirectory, RELIEF_FILE), relief);
  // Written last, so that an interrupted build is repeated.
  await writeFile(digestPath, digest);
}
