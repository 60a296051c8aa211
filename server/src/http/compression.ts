/** On coordinates and records, the default level takes much longer and saves little. */
export const GZIP_LEVEL = 4;
