import { afterAll, beforeAll, test } from 'vitest';
import { startTestServer } from '../../../server/test/support/testServer';
import type { TestServer } from '../../../server/test/support/testServer';
import { expectInvariants } from '../../support/syncSimulation/oracle';
import { Simulation } from '../../support/syncSimulation/Simulation';
import { installWriteHistory } from '../../support/syncSimulation/writeHistory';

const { SYNC_SEED_COUNT = '12', SYNC_FIRST_SEED = '1' } = process.env;
const seeds = Array.from(
  { length: Number(SYNC_SEED_COUNT) },
  (_, index) => Number(SYNC_FIRST_SEED) + index,
);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await installWriteHistory(server);
});
afterAll(() => server.stop());

test.each(seeds)('three phones converge without losing work (seed %i)', async seed => {
  expectInvariants(await new Simulation(server, await server.createAccount(), seed).run());
});
