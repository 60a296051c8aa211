import { build } from 'esbuild';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import {
  findDevelopmentSources,
  findUnsupportedApiUses,
  readSources,
} from '../../mobile/scripts/sourceMaps';

test.each(['dev/protocol.ts', 'test/support/memoryStorage.ts', 'core/test/support/records.ts'])(
  'finds %s in the source map of a bundle',
  async entryPoint => {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'vencejo-bundle-'));
    onTestFinished(() => rm(outputDirectory, { recursive: true }));
    const outfile = path.join(outputDirectory, 'bundle.js');
    await build({ entryPoints: [entryPoint], outfile, sourcemap: true });

    expect(findDevelopmentSources(readSources(`${outfile}.map`))).toEqual([entryPoint]);
  },
);

test("does not count a library's own test directory as development code", () => {
  expect(
    findDevelopmentSources([{ path: 'node_modules/library/test/index.js', content: '' }]),
  ).toEqual([]);
});

test('finds a library that calls an API that Hermes lacks', () => {
  const source = { path: 'node_modules/library/index.js', content: 'rows.toSorted();' };
  expect(findUnsupportedApiUses([source])).toEqual(['node_modules/library/index.js: .toSorted(']);
});
