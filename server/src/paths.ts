import { fileURLToPath } from 'node:url';

// `src/` and the built `dist/` are siblings, so these URLs resolve from either.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../drizzle', import.meta.url));
export const STARTER_GEODATA_DIRECTORY = fileURLToPath(
  new URL('../../geodata/starter', import.meta.url),
);
