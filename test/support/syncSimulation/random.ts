import { createHash } from 'node:crypto';

export function createRandom(seed: number) {
  let drawCount = 0;
  function drawInteger(exclusiveMax: number) {
    drawCount += 1;
    return (
      createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() % exclusiveMax
    );
  }
  return {
    drawInteger,
    pickItem: <Item>(items: readonly Item[]): Item | undefined => items[drawInteger(items.length)],
  };
}

export type Random = ReturnType<typeof createRandom>;
