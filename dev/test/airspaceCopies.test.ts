import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { airspaceSources } from '../../server/src/db/schema/airspace';
import { startAirspaceHarness } from '../../server/test/airspace/support';
import { prepareAirspaceCopies } from '../server/airspaceCopies';

const { server, getAirspace } = await startAirspaceHarness();

const COPY_FIELDS = {
  sample: { extents: null },
  live: { attribution: 'ENAIRE' },
  imported: { attribution: 'ENAIRE', extents: [] },
};

async function storeCopy(kind: keyof typeof COPY_FIELDS) {
  await server.runJob('airspace-notam');
  await server.db
    .update(airspaceSources)
    .set(COPY_FIELDS[kind])
    .where(eq(airspaceSources.source, 'notam'));
}

describe('prepareAirspaceCopies', () => {
  it.each([
    ['sample', { isLive: false, discardsImports: false }, true],
    ['sample', { isLive: true, discardsImports: false }, false],
    ['live', { isLive: false, discardsImports: false }, false],
    ['imported', { isLive: false, discardsImports: false }, true],
    ['imported', { isLive: false, discardsImports: true }, false],
  ] as const)('keeps the %s copy with %j: %s', async (kind, options, expected) => {
    await storeCopy(kind);
    await prepareAirspaceCopies({ context: server.context, jobs: [] }, options);
    expect((await getAirspace()).features.length > 0).toBe(expected);
  });

  it('skips the mirror job of an imported source', async () => {
    await storeCopy('imported');
    const job = { name: 'airspace-notam', intervalMs: 1, run: vi.fn() };
    const options = { isLive: false, discardsImports: false };
    const [preparedJob] = await prepareAirspaceCopies(
      { context: server.context, jobs: [job] },
      options,
    );
    await preparedJob!.run(new AbortController().signal);
    expect(job.run).not.toHaveBeenCalled();
  });
});
