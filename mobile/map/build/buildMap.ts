import { fileURLToPath } from 'node:url';

export const MAP_OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

/** Builds the map page and its tiles into `MAP_OUTPUT_DIRECTORY`. */
export async function buildMap(): Promise<void> {}
