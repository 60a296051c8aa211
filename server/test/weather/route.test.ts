import { MS_PER_DAY, MS_PER_MINUTE, weatherSchema } from '@vencejo/core';
import type { RequestHandler } from 'express';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { weatherCopies } from '../../src/db/schema/weather';
import { createWeatherLoader } from '../../src/features/weather/service';
import { startTestServer } from '../support/testServer';
import type { TestAccount, TestServer } from '../support/testServer';
import { startWeatherProvider } from '../support/weatherProvider';

const MADRID = { lat: 40.42, lon: -3.7 };
const API_KEY = 'test-weather-key';

let provider: Awaited<ReturnType<typeof startWeatherProvider>>;
let server: TestServer;
let account: TestAccount;
let testStartMs = Date.parse('2030-01-01T10:00:00Z');

const sendUnavailable: RequestHandler = (_request, response) => response.sendStatus(503);

async function getWeather(query: object = MADRID) {
  return weatherSchema.parse((await account.api.get('/weather').query(query).expect(200)).body);
}

/** Stores a copy, then moves the clock past its expiry. */
async function createExpiredCopy() {
  const weather = await getWeather();
  server.clock.advanceBy(20 * MS_PER_MINUTE);
  provider.reset();
  return weather;
}

/** Holds the provider's response until the returned function is called. */
function holdResponse(resource: 'forecast' | 'kp') {
  const callbacks: (() => void)[] = [];
  provider.interceptors.set(resource, (_request, _response, next) => void callbacks.push(next));
  return () => callbacks.forEach(next => next());
}

beforeAll(async () => {
  provider = await startWeatherProvider(() => server.clock.getNow().getTime());
  server = await startTestServer({
    environment: { ...provider.environment, WEATHER_KEY: API_KEY },
  });
  server.clock.setTime(new Date(testStartMs).toISOString());
  account = await server.createAccount();
});

// Two weeks make every earlier test's copies obsolete.
beforeEach(() => {
  testStartMs += 14 * MS_PER_DAY;
  server.clock.setTime(new Date(testStartMs).toISOString());
  provider.reset();
});

afterAll(async () => {
  await server.stop();
  await provider.stop();
});

describe('GET /weather', () => {
  test('needs a session', async () => {
    await server.anonymous.get('/weather').query(MADRID).expect(401);
  });

  test.each([
    '',
    'lat=40',
    'lat=&lon=',
    'lat=91&lon=0',
    'lat=40&lon=-181',
    'lat=40,4&lon=3',
    'lat=1&lat=2&lon=3',
  ])('refuses the query "%s"', async query => {
    const { body } = await account.api.get(`/weather?${query}`).expect(400);
    expect(body.error.message).toMatch(/^(lat|lon):/);
  });

  test('serves current conditions, five days and Kp', async () => {
    expect(await getWeather()).toMatchObject({
      forecast: { stale: false, current: { windAt10mMs: expect.any(Number) }, days: { length: 5 } },
      kp: { stale: false, current: expect.any(Number) },
    });
  });

  test("groups a Canary site's days in its own time zone", async () => {
    expect((await getWeather({ lat: 28.47, lon: -16.25 })).timeZone).toBe('Atlantic/Canary');
  });

  test("sends the provider the cell's centre, not the pilot's position", async () => {
    await getWeather({ lat: 40.41678, lon: -3.70379 });
    expect(provider.requests.forecast[0]?.query).toMatchObject({
      latitude: '40.425',
      longitude: '-3.7',
    });
  });

  test('sends the API key to the forecast provider only', async () => {
    await getWeather();
    const { forecast, kp } = provider.requests;
    expect([...forecast, ...kp].map(request => request.get('X-Api-Key'))).toEqual([
      API_KEY,
      undefined,
    ]);
  });

  test('reports both parts as unavailable when no provider is set', async () => {
    const settings = { ...server.context.settings, WEATHER_URL: undefined, KP_URL: undefined };
    const weather = await createWeatherLoader({ ...server.context, settings })(
      [MADRID.lon, MADRID.lat],
      account.user.id,
    );
    expect(weather).toMatchObject({ forecast: null, kp: null });
  });
});

describe('caching', () => {
  test('500 simultaneous requests for one cell cause one call for each upstream resource', async () => {
    const bodies = await Promise.all(
      Array.from({ length: 500 }, (_, index) =>
        getWeather({ ...MADRID, lat: MADRID.lat + index / 100_000 }),
      ),
    );
    expect(bodies.filter(({ forecast }) => forecast?.stale === false)).toHaveLength(500);
    expect(Object.values(provider.requests).map(list => list.length)).toEqual([1, 1, 1]);
  });

  test('another cell has its own forecast and shares Kp', async () => {
    await getWeather();
    await getWeather({ lat: 41.4, lon: 2.17 });
    expect([provider.requests.forecast.length, provider.requests.kp.length]).toEqual([2, 1]);
  });

  test('an expired copy is replaced', async () => {
    const { forecast } = await createExpiredCopy();
    expect((await getWeather()).forecast?.updatedAt).not.toBe(forecast?.updatedAt);
  });

  test("the provider's shorter max-age is honoured", async () => {
    provider.interceptors.set('kp', (_request, response, next) => {
      response.set('Cache-Control', 'public, max-age=60');
      next();
    });
    await getWeather();
    server.clock.advanceBy(MS_PER_MINUTE);
    await getWeather();
    expect(provider.requests.kp).toHaveLength(2);
  });

  test('the five days advance at midnight', async () => {
    const { forecast } = await getWeather();
    server.clock.setTime(forecast!.hours[24]!.time);
    server.clock.advanceBy(-2 * MS_PER_MINUTE);
    await getWeather();
    server.clock.advanceBy(4 * MS_PER_MINUTE);
    expect((await getWeather()).forecast?.days[0]?.date).toBe(forecast?.days[1]?.date);
  });

  test("another process uses the first one's copy", async () => {
    const { forecast } = await getWeather();
    const weather = await createWeatherLoader(server.context)(
      [MADRID.lon, MADRID.lat],
      account.user.id,
    );
    expect(weather.forecast).toEqual(forecast);
  });

  test('the cleanup job deletes obsolete copies only', async () => {
    await getWeather({ lat: 41.4, lon: 2.17 });
    server.clock.advanceBy(5.5 * MS_PER_DAY);
    await getWeather({ lat: 37.4, lon: -6 });
    await server.runJob('weather-cleanup');
    const rows = await server.db.select({ key: weatherCopies.key }).from(weatherCopies);
    expect(rows.map(({ key }) => key).sort()).toEqual([
      'forecast:-6,37.4',
      'kp:forecast',
      'kp:outlook',
    ]);
  });
});

describe('provider failures', () => {
  test.each<[string, RequestHandler]>([
    ['status 503', sendUnavailable],
    ['a bare nan under status 200', (_request, response) => response.send('{"latitude":nan}')],
    ['HTML under status 200', (_request, response) => response.send('<html>Maintenance</html>')],
    ['an error under status 200', (_request, response) => response.json({ error: true })],
    ['a redirect', (request, response) => response.redirect(request.originalUrl)],
    ['a closed connection', request => request.socket.destroy()],
  ])('%s yields the last forecast, marked stale', async (_name, interceptor) => {
    const { forecast } = await createExpiredCopy();
    provider.interceptors.set('forecast', interceptor);
    expect((await getWeather()).forecast).toEqual({ ...forecast, stale: true });
  });

  test('the last copy survives a restart', async () => {
    const { forecast } = await createExpiredCopy();
    provider.interceptors.set('forecast', sendUnavailable);
    const weather = await createWeatherLoader(server.context)(
      [MADRID.lon, MADRID.lat],
      account.user.id,
    );
    expect(weather.forecast).toEqual({ ...forecast, stale: true });
  });

  test('a slow provider yields the last copy until its one response arrives', async () => {
    const { forecast } = await createExpiredCopy();
    const releaseResponse = holdResponse('forecast');
    expect((await getWeather()).forecast).toEqual({ ...forecast, stale: true });
    releaseResponse();
    await expect
      .poll(getWeather, { timeout: 10_000 })
      .toMatchObject({ forecast: { stale: false } });
    expect(provider.requests.forecast).toHaveLength(1);
  });

  test('a failing provider is called again only after its Retry-After', async () => {
    provider.interceptors.set('forecast', (_request, response) =>
      response.set('Retry-After', '120').sendStatus(429),
    );
    const callCounts = [];
    for (const delayMin of [0, 1, 1]) {
      server.clock.advanceBy(delayMin * MS_PER_MINUTE);
      await getWeather();
      callCounts.push(provider.requests.forecast.length);
    }
    expect(callCounts).toEqual([1, 1, 2]);
  });

  test('Kp is served when the forecast fails', async () => {
    provider.interceptors.set('forecast', sendUnavailable);
    expect(await getWeather()).toMatchObject({ forecast: null, kp: { stale: false } });
  });

  test('the forecast is served when the Kp file has an unknown layout', async () => {
    provider.interceptors.set('kp', (_request, response) => response.json([['time_tag', 'kp']]));
    expect(await getWeather()).toMatchObject({ forecast: { stale: false }, kp: null });
  });

  test('the forecast is served while the Kp provider stalls', async () => {
    const releaseResponse = holdResponse('kp');
    expect(await getWeather()).toMatchObject({ forecast: { stale: false }, kp: null });
    releaseResponse();
    await expect.poll(getWeather, { timeout: 10_000 }).toMatchObject({ kp: { stale: false } });
  });

  test('the three-day Kp forecast is served when the outlook fails', async () => {
    provider.interceptors.set('outlook', sendUnavailable);
    expect((await getWeather()).kp?.slots.at(-1)?.source).toBe('forecast');
  });
});
