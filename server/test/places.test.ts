import { placesResponseSchema, siteSchema } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';
import express from 'express';
import type { RequestHandler } from 'express';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { HAS_SAMPLES, readSampleJson } from '../../core/test/support/samples';
import { createGeocoderStandIn } from '../../dev/providers/geocoder';
import { listenOnLoopback } from '../../dev/server/listen';
import { buildGazetteer } from '../src/features/places/gazetteer';
import { createPlaceIndex } from '../src/features/places/placeIndex';
import { STARTER_GEODATA_DIRECTORY } from '../src/paths';
import { loadBoundaries } from '../src/providers/geodata/boundaries';
import { loadSettlements } from '../src/providers/geodata/settlements';
import { startTestServer } from './support/testServer';

const handleProviderRequest = vi.fn<RequestHandler>();
const provider = await listenOnLoopback(express().use((...args) => handleProviderRequest(...args)));
const server = await startTestServer({
  environment: { GEOCODER_URL: provider.url, WEATHER_URL: provider.url, WEATHER_KEY: 'test-key' },
});
const { api } = await server.createAccount();

beforeEach(() => {
  handleProviderRequest
    .mockReset()
    .mockImplementation((_request, response) => response.sendStatus(503));
});
afterAll(async () => {
  await server.stop();
  await provider.stop();
});

async function searchPlaces(query: string) {
  return placesResponseSchema.parse(
    (await api.get('/places').query({ q: query }).expect(200)).body,
  );
}

async function fetchSite(coordinates: LonLat, radiusM = 100) {
  const { body } = await api
    .post('/site')
    .send({ area: { type: 'Point', coordinates, radiusM } })
    .expect(200);
  return siteSchema.parse(body);
}

function serveTerrain(getElevationM: (position: LonLat) => number | null) {
  handleProviderRequest.mockImplementation(({ query, headers }, response) => {
    const [longitudes, latitudes] = [query.longitude, query.latitude].map(list =>
      String(list).split(',').map(Number),
    );
    if (headers['x-api-key'] !== 'test-key' || longitudes!.length > 100)
      return response.sendStatus(400);
    return response.json({
      elevation: longitudes!.map((longitude, index) =>
        getElevationM([longitude, latitudes![index]!]),
      ),
    });
  });
}

describe('GET /places', () => {
  it.each([
    ['  MALAGA ', 'Málaga'],
    ['Cádiz'.normalize('NFD'), 'Cádiz'],
    ['Gerona', 'Girona'],
    ['la coruna', 'A Coruña'],
    ['Elche', 'Elx/Elche'],
    ['elx', 'Elx/Elche'],
    ['San Sebastián', 'Donostia/San Sebastián'],
    ['l’hospitalet', "L'Hospitalet de Llobregat"],
    ['bar', 'Barcelona'],
    ['Mora', 'Mora'],
    ['Valladoliz', 'Valladolid'],
    ['Sta. Cruz de Tenerife', 'Santa Cruz de Tenerife'],
    ['Getxo, Vizcaya', 'Getxo'],
    ['alcala henares', 'Alcalá de Henares'],
    ['Cuenca, España', 'Cuenca'],
    ['lemd', 'Adolfo Suárez Madrid–Barajas Airport'],
    ['aeropuerto de Barajas', 'Adolfo Suárez Madrid–Barajas Airport'],
  ])('ranks %j first as %s', async (query, expectedName) => {
    expect((await searchPlaces(query)).places[0]?.name).toBe(expectedName);
  });

  it('lists a larger town with a similar name after an exact match', async () => {
    const { places } = await searchPlaces('Figueras');
    expect(places.map(place => place.name)).toEqual(['Figueras', 'Figueres']);
  });

  it('distinguishes towns of the same name by province', async () => {
    const { places } = await searchPlaces('Mieres (Girona)');
    expect(places).toMatchObject([{ name: 'Mieres', detail: 'Girona' }]);
  });

  it('finds every municipality by its official name', { timeout: 60_000 }, async () => {
    const boundaries = await loadBoundaries();
    const settlements = await loadSettlements(STARTER_GEODATA_DIRECTORY);
    const searchIndex = createPlaceIndex(buildGazetteer(settlements, boundaries, []));
    const names = boundaries.municipalities
      .filter(({ code }) => code < '53')
      .map(({ name }) => name);
    expect(names.length).toBeGreaterThan(8100);
    expect(
      names.filter(name => !searchIndex(name).places.some(place => place.name === name)),
    ).toEqual([]);
  });

  it('reads pasted coordinates', async () => {
    const { places } = await searchPlaces('41,4036 2,1744');
    expect(places).toMatchObject([{ kind: 'coordinates', position: [2.1744, 41.4036] }]);
  });

  it.each(['', '%', '40,5,3'])('finds nothing for %j', async query => {
    expect((await searchPlaces(query)).places).toEqual([]);
  });

  it('rejects an overlong query', async () => {
    await api
      .get('/places')
      .query({ q: 'a'.repeat(201) })
      .expect(400);
  });
});

describe('address search', () => {
  it('resolves a street that arrives without a position', async () => {
    handleProviderRequest.mockImplementation(createGeocoderStandIn().router);
    const { places } = await searchPlaces('calle "Gran Vía", Madrid');
    expect(places).toMatchObject([{ kind: 'address', position: [-3.7058, 40.4203] }]);
  });

  it('keeps local results when the geocoder fails', async () => {
    expect(await searchPlaces('Getafe Madrid')).toMatchObject({
      places: [{ name: 'Getafe' }],
      isAddressSearchDown: true,
    });
  });

  it("is skipped for a town's name", async () => {
    await searchPlaces('Zarago');
    expect(handleProviderRequest).not.toHaveBeenCalled();
  });

  it.skipIf(!HAS_SAMPLES)('reads recorded house numbers', async () => {
    const candidates = readSampleJson('cartociudad/candidates-street-number.json');
    handleProviderRequest.mockImplementation((_request, response) => response.json(candidates));
    expect((await searchPlaces('calle san restituto 72')).places[0]).toMatchObject({
      name: 'CALLE SAN RESTITUTO 72 C, Madrid',
      position: [expect.closeTo(-3.7167, 3), expect.closeTo(40.4654, 3)],
    });
  });
});

describe('POST /site', () => {
  it.each<[string, LonLat, object]>([
    [
      'a city',
      [-3.7038, 40.4168],
      { municipality: 'Madrid', region: 'Comunidad de Madrid', urban: true },
    ],
    ['open country', [-2.75, 39.62], { province: 'Cuenca', urban: false }],
    ['a beach', [2.1935, 41.378], { municipality: 'Barcelona' }],
    ['an exclave', [1.981, 42.4645], { municipality: 'Llívia', province: 'Girona' }],
    ['Lisbon', [-9.14, 38.72], { municipality: null, province: null, urban: null }],
    ['Gibraltar', [-5.345, 36.13], { municipality: null }],
  ])('locates %s while elevation is down', async (_name, position, expected) => {
    expect(await fetchSite(position)).toMatchObject({ ground: null, ...expected });
  });

  it('samples a slope out to the boundary', async () => {
    serveTerrain(([, latitude]) => Math.round(700 + (latitude - 40) * 11_100));
    expect((await fetchSite([-3, 40], 200)).ground).toEqual({ minM: 680, maxM: 720 });
  });

  it('finds a summit between the first samples of a large area', async () => {
    serveTerrain(
      ([longitude, latitude]) =>
        1500 - 0.2 * Math.hypot((longitude + 2.9972) * 85_000, (latitude - 40.0021) * 111_000),
    );
    expect((await fetchSite([-3, 40], 2000)).ground?.maxM).toBeGreaterThan(1480);
  });

  it('reports no ground when any sample is missing', async () => {
    serveTerrain(([, latitude]) => (latitude > 41 ? null : 700));
    expect((await fetchSite([-3, 41])).ground).toBeNull();
  });

  it('caches a result but not a failure', async () => {
    await fetchSite([-4, 41]);
    serveTerrain(() => 700);
    await fetchSite([-4, 41]);
    expect((await fetchSite([-4, 41])).ground).toEqual({ minM: 700, maxM: 700 });
    expect(handleProviderRequest).toHaveBeenCalledTimes(2);
  });

  it('rejects an area that breaks the geometry rules', async () => {
    const area = { type: 'Point', coordinates: [-3, 40], radiusM: 2001 };
    const { body } = await api.post('/site').send({ area }).expect(400);
    expect(body.error.code).toBe('invalid_area');
  });
});
