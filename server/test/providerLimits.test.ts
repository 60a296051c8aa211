import { like } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { startProviderStandIns } from '../../dev/providers';
import { rateLimits } from '../src/db/schema/auth';
import { startTestServer } from './support/testServer';
import type { TestAccount } from './support/testServer';

const standIns = await startProviderStandIns();
standIns.weather.maxAgeSeconds = 900;
const server = await startTestServer({ environment: standIns.environment });
afterAll(async () => {
  await server.stop();
  await standIns.stop();
});

/** Each resolves to whether the provider's part was answered. Each `index` has its own cache key. */
const LOOKUPS: Record<string, (account: TestAccount, index: number) => Promise<boolean>> = {
  async forecast({ api }, index) {
    const { body } = await api
      .get('/weather')
      .query({ lat: 38 + index / 10, lon: -3 })
      .expect(200);
    return body.forecast !== null;
  },
  async elevation({ api }, index) {
    const area = { type: 'Point', coordinates: [-3, 38 + index / 10], radiusM: 100 };
    return (await api.post('/site').send({ area }).expect(200)).body.ground !== null;
  },
  async geocoder({ api }, index) {
    const { body } = await api
      .get('/places')
      .query({ q: `calle mayor ${index}` })
      .expect(200);
    return !body.isAddressSearchDown;
  },
};

let nextIndex = 0;

describe.each(Object.entries(LOOKUPS))('%s lookups', (provider, lookUp) => {
  /** Makes one lookup, then sets its counter to `usedCount`. */
  async function createAccountWithUsage(limitName: string, usedCount: number) {
    const account = await server.createAccount();
    const cachedIndex = nextIndex++;
    await lookUp(account, cachedIndex);
    await server.db
      .update(rateLimits)
      .set({ points: usedCount })
      .where(like(rateLimits.key, `${limitName}:%`));
    return { account, cachedIndex };
  }

  test.each([
    [120, 'minute', provider],
    [1000, 'day', `${provider}-daily`],
  ])('stop after %i cache misses in a %s', async (maxCount, _window, limitName) => {
    const { account } = await createAccountWithUsage(limitName, maxCount - 1);
    expect(await lookUp(account, nextIndex++)).toBe(true);
    expect(await lookUp(account, nextIndex++)).toBe(false);
  });

  test('are still served from the cache beyond the limit', async () => {
    const { account, cachedIndex } = await createAccountWithUsage(provider, 120);
    expect(await lookUp(account, cachedIndex)).toBe(true);
  });

  test('refused to one pilot are served to another', async () => {
    const { account } = await createAccountWithUsage(provider, 120);
    const index = nextIndex++;
    await lookUp(account, index);
    expect(await lookUp(await server.createAccount(), index)).toBe(true);
  });
});
