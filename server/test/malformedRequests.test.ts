import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { buildFlightFields } from '../../core/test/support/records';
import { createLocalVerifiers } from '../../dev/billing/localVerifiers';
import { createAccessFixture } from './access/fixture';
import { PUBLIC_ROUTES, ROUTE_CASES } from './access/routeTable';
import type { RouteCase } from './access/routeTable';
import { buildCreation } from './support/syncRequests';
import { startTestServer } from './support/testServer';

const server = await startTestServer({ storeVerifiers: createLocalVerifiers() });
const fixture = await createAccessFixture(server);
afterAll(() => server.stop());

const RESPONSE_TIMEOUT_MS = 5000;
const NESTED_JSON = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;
const OVERSIZED_JSON = JSON.stringify({ text: 'a'.repeat(4 * 2 ** 20) });
const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

const PUBLIC_BODIES: Record<string, object> = {
  'POST /auth/request': { email: 'ana@example.test', language: 'es' },
  'POST /auth/verify': { token: 'a'.repeat(43) },
};

const MALFORMED_QUERIES = {
  'U+0000': 'q=a%00b',
  'Latin-1': 'q=C%E1diz',
  'a truncated escape': 'q=%E2%8',
  'too many bytes': `q=${'a'.repeat(20_000)}`,
};

/** Sets one field to `json`, which may be nested too deeply for `JSON.stringify`. */
function replaceField(body: object, name: string, json: string) {
  return JSON.stringify({ ...body, [name]: 'PLACEHOLDER' }).replace('"PLACEHOLDER"', () => json);
}

function listMalformedBodies(body: object): [string, string | Buffer, Record<string, string>?][] {
  const json = JSON.stringify({ ...body, town: 'Cádiz' });
  return [
    ['nothing', ''],
    ['null', 'null'],
    ['truncated JSON', json.slice(0, -1)],
    ['a form', 'a=1', { 'Content-Type': 'application/x-www-form-urlencoded' }],
    ['Latin-1', Buffer.from(json, 'latin1')],
    [
      'UTF-16',
      Buffer.from(json, 'utf16le'),
      { 'Content-Type': 'application/json; charset=utf-16le' },
    ],
    ['corrupt gzip', json, GZIP_HEADERS],
    ['over 4 MB', OVERSIZED_JSON],
    ['over 4 MB once decompressed', gzipSync(OVERSIZED_JSON), GZIP_HEADERS],
    ...Object.entries(body).flatMap(([name, value]): [string, string][] => [
      [`deep nesting in ${name}`, replaceField(body, name, NESTED_JSON)],
      [`100,000 items in ${name}`, replaceField(body, name, `[${'0,'.repeat(99_999)}0]`)],
      [`U+0000 in ${name}`, JSON.stringify({ ...body, [name]: `${value}\0` })],
    ]),
  ];
}

const publicCases = PUBLIC_ROUTES.map((route): RouteCase => ({
  route,
  allowed: ['stranger'],
  buildRequest: () => ({ body: PUBLIC_BODIES[route] }),
}));
const validCases = [...publicCases, ...ROUTE_CASES].filter(({ allowed }) => allowed.length > 0);
const casesByRoute = new Map(validCases.map(routeCase => [routeCase.route, routeCase]));

describe.each([...casesByRoute])('%s', (route, { allowed, buildRequest }) => {
  const { parameter, query = {}, body } = buildRequest?.(fixture) ?? {};
  const [method, path] = route.toLowerCase().split(' ') as [
    'get' | 'post' | 'patch' | 'delete',
    string,
  ];

  function createRequest(pathParameter = String(parameter)) {
    const { api } = fixture.accounts[allowed[0]!];
    return api[method](path.replace(/:\w+/, pathParameter))
      .query(query)
      .timeout(RESPONSE_TIMEOUT_MS);
  }

  test.each(Object.entries(MALFORMED_QUERIES))('refuses a query with %s', async (_fault, text) => {
    expect([400, 431]).toContain((await createRequest().query(text).send(body)).status);
  });

  for (const name of Object.keys(query)) {
    test(`refuses a repeated ${name}`, () => createRequest().query(`${name}=1`).expect(400));
  }

  for (const value of parameter ? ['not-an-id', '%00', '%E1'] : []) {
    test(`refuses the path parameter ${value}`, async () => {
      expect([400, 404]).toContain((await createRequest(value).send(body)).status);
    });
  }

  for (const [fault, content, headers] of body ? listMalformedBodies(body) : []) {
    test(`refuses a body of ${fault}`, async () => {
      const { status } = await createRequest()
        .set({ 'Content-Type': 'application/json', ...headers })
        .serialize(bytes => bytes)
        .send(content);
      expect([400, 413]).toContain(status);
    });
  }
});

test.each(['/assistant/history?before=', '/team/activity?cursor=', '/sync?since='])(
  'GET %s refuses a number beyond 64 bits',
  path => fixture.accounts.owner.api.get(`${path}${'9'.repeat(30)}`).expect(400),
);

test('POST /sync refuses a deeply nested change by itself', async () => {
  const fields = replaceField(buildFlightFields(), 'weatherSnapshot', NESTED_JSON);
  const change = replaceField(buildCreation('flight', {}), 'fields', fields);
  const { api } = fixture.accounts.pilot;
  const { body } = await api.post('/sync').type('json').send(`{"changes":[${change}]}`);
  expect(body.results).toMatchObject([{ outcome: 'refused', code: 'invalid_request' }]);
});
