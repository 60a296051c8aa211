import { findAreaError, MAX_PLACE_QUERY_LENGTH, siteRequestSchema } from '@vencejo/core';
import type { Ground, Place, Site } from '@vencejo/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { getCallerId } from '../../http/caller';
import { HttpError, parseInput } from '../../http/errors';
import { fetchElevations } from '../../providers/elevation';
import { searchAddresses } from '../../providers/geocoder';
import { loadAirfields } from '../../providers/geodata/airfields';
import { loadBoundaries } from '../../providers/geodata/boundaries';
import { loadSettlements } from '../../providers/geodata/settlements';
import type { ServerFeature } from '../feature';
import { sampleArea } from './areaSamples';
import { buildGazetteer } from './gazetteer';
import { measureGround } from './ground';
import { createPlaceIndex } from './placeIndex';
import type { PlaceIndex } from './placeIndex';
import { createProviderCache } from './providerCache';
import { searchPlaces } from './searchPlaces';
import { createSiteLocator } from './siteLocator';
import type { SiteLocator } from './siteLocator';

const placesQuerySchema = z.object({ q: z.string().trim().max(MAX_PLACE_QUERY_LENGTH) });

function createLazyLoader<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | undefined;
  return () => (promise ??= load());
}

function createSearchHandler(
  context: AppContext,
  getIndex: () => Promise<PlaceIndex>,
): RequestHandler {
  const origin = context.settings.GEOCODER_URL;
  const lookUpAddresses = createProviderCache<Place[]>(context, 'geocoder');
  return async (request, response) => {
    const { q: query } = parseInput(placesQuerySchema, request.query);
    const findAddresses = async (address: string): Promise<Place[] | null> =>
      origin
        ? lookUpAddresses(getCallerId(response), address, () => searchAddresses(origin, address))
        : [];
    response.json(await searchPlaces(query, await getIndex(), findAddresses));
  };
}

function createSiteHandler(
  context: AppContext,
  getLocator: () => Promise<SiteLocator>,
): RequestHandler {
  const { WEATHER_URL: origin, WEATHER_KEY: apiKey } = context.settings;
  const lookUpGround = createProviderCache<Ground>(context, 'elevation');
  return async (request, response) => {
    const { area } = parseInput(siteRequestSchema, request.body);
    const areaError = findAreaError(area);
    if (areaError) throw new HttpError(400, 'invalid_area', `area: ${areaError}`);
    const locateSite = await getLocator();
    const samples = sampleArea(area);
    const site: Site = { ground: null, ...locateSite(area, samples.positions) };
    if (origin) {
      site.ground = await lookUpGround(getCallerId(response), area, () =>
        measureGround(area, samples, positions => fetchElevations({ origin, apiKey }, positions)),
      );
    }
    response.json(site);
  };
}

export function createPlacesFeature(context: AppContext): ServerFeature {
  const { GEODATA_DIR } = context.settings;
  const getGeodata = createLazyLoader(() =>
    Promise.all([loadSettlements(GEODATA_DIR), loadBoundaries()]),
  );
  const getLocator = createLazyLoader(async () => createSiteLocator(...(await getGeodata())));
  const getIndex = createLazyLoader(async () => {
    const [settlements, boundaries] = await getGeodata();
    return createPlaceIndex(
      buildGazetteer(settlements, boundaries, await loadAirfields(GEODATA_DIR)),
    );
  });
  return {
    addRoutes(router) {
      router.get('/places', createSearchHandler(context, getIndex));
      router.post('/site', createSiteHandler(context, getLocator));
    },
  };
}
