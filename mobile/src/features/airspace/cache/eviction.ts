import type { TileRecord } from './tiles';

/** Empty tiles take almost no bytes, so their number needs its own limit. */
const MAX_UNPINNED_TILE_COUNT = 600;

interface EvictionLimits {
  fileSizes: ReadonlyMap<string, number>;
  pinnedKeys: ReadonlySet<string>;
  maxSizeBytes: number;
}

/** The pinned records, and as many of the most recently validated as fit. A shared file counts once. */
export function selectRetainedRecords(
  records: TileRecord[],
  { fileSizes, pinnedKeys, maxSizeBytes }: EvictionLimits,
): TileRecord[] {
  const retained = records.filter(record => pinnedKeys.has(record.tile.key));
  const retainedFileNames = new Set(retained.flatMap(record => record.fileNames));
  const candidates = records
    .filter(record => !pinnedKeys.has(record.tile.key))
    .sort((first, second) => second.validatedAtMs - first.validatedAtMs)
    .slice(0, MAX_UNPINNED_TILE_COUNT);

  let totalBytes = 0;
  for (const record of candidates) {
    const newFileNames = record.fileNames.filter(name => !retainedFileNames.has(name));
    const newBytes = newFileNames.reduce((sum, name) => sum + (fileSizes.get(name) ?? 0), 0);
    if (totalBytes + newBytes > maxSizeBytes) continue;
    totalBytes += newBytes;
    for (const name of newFileNames) retainedFileNames.add(name);
    retained.push(record);
  }
  return retained;
}
