import { build } from 'esbuild';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { TILE_DIRECTORY } from '../shared/tilePacks';
import { buildTiles } from './buildTiles';

export const MAP_OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const PAGE_DIRECTORY = fileURLToPath(new URL('../page', import.meta.url));
const PROJECT_ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Builds the map page and its tiles into `MAP_OUTPUT_DIRECTORY`. */
export async function buildMap(): Promise<void> {
  const geodataDirectory = resolve(PROJECT_ROOT, process.env.GEODATA_DIR || 'geodata/starter');
  await buildTiles(geodataDirectory, join(MAP_OUTPUT_DIRECTORY, TILE_DIRECTORY));
  await build({
    absWorkingDir: PAGE_DIRECTORY,
    entryPoints: ['index.html', 'main.ts', 'styles.css'],
    outdir: MAP_OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    // A file:// page cannot load module scripts.
    format: 'iife',
    target: ['chrome90', 'safari15'],
    assetNames: '[name]',
    loader: { '.html': 'copy', '.ttf': 'file', '.png': 'dataurl' },
  });
}
