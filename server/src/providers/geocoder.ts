import type { Place } from '@vencejo/core';
import { z } from 'zod';
import { fetchJson } from './request';

export const GEOCODER_PATH = '/geocoder/api/geocoder';

/** Covers a whole search, which holds back the local results. */
const SEARCH_TIMEOUT_MS = 3000;
/** Candidates are grouped by type, so a low limit would lose landmarks, which come last. */
const CANDIDATE_LIMIT = 30;
const MAX_RESULTS_PER_TYPE = 3;
const MAX_RESULT_COUNT = 8;
/** Tobacconists and car chargers. */
const EXCLUDED_TYPES = 'expendeduria,punto_recarga_electrica';
/** Their centroids are not their centres, and the gazetteer has every municipality. */
const ADMINISTRATIVE_TYPES = ['Municipio', 'provincia', 'comunidad autonoma'];

const locationSchema = z.object({ lat: z.number().nullish(), lng: z.number().nullish() });
const candidateSchema = locationSchema.extend({
  id: z.string(),
  type: z.string(),
  address: z.string(),
  province: z.string().nullish(),
});
type Candidate = z.output<typeof candidateSchema>;

type GeocoderRequest = (operation: string, parameters: Record<string, string>) => Promise<unknown>;

function selectCandidates(body: unknown): Candidate[] {
  const candidates = z
    .array(z.unknown())
    .parse(body ?? [])
    .flatMap(candidate => candidateSchema.safeParse(candidate).data ?? [])
    .filter(({ type }) => !ADMINISTRATIVE_TYPES.includes(type));
  const types = [...new Set(candidates.map(({ type }) => type))];
  return types
    .flatMap(type => candidates.filter(item => item.type === type).slice(0, MAX_RESULTS_PER_TYPE))
    .slice(0, MAX_RESULT_COUNT);
}

/** Towns and streets arrive at latitude 0 and need a second call. */
async function locateCandidate(request: GeocoderRequest, candidate: Candidate): Promise<Place[]> {
  const { id, type, address, province } = candidate;
  const { lat, lng } = candidate.lat
    ? candidate
    : locationSchema.parse((await request('find', { id, type })) ?? {});
  if (!lat || typeof lng !== 'number') return [];
  const kind = type === 'poblacion' ? 'town' : 'address';
  return [
    { id: `${type}:${id}`, kind, name: address, detail: province ?? null, position: [lng, lat] },
  ];
}

/** Searches CartoCiudad for streets, house numbers and landmarks. */
export async function searchAddresses(origin: string, query: string): Promise<Place[]> {
  const signal = AbortSignal.timeout(SEARCH_TIMEOUT_MS);
  const request: GeocoderRequest = (operation, parameters) =>
    fetchJson(`${origin}${GEOCODER_PATH}/${operation}?${new URLSearchParams(parameters)}`, {
      signal,
    });
  const body = await request('candidates', {
    q: query.replace(/["\\]/g, ''),
    limit: String(CANDIDATE_LIMIT),
    no_process: EXCLUDED_TYPES,
  });
  const lookups = selectCandidates(body).map(candidate => locateCandidate(request, candidate));
  const places = (await Promise.allSettled(lookups)).flatMap(result =>
    result.status === 'fulfilled' ? result.value : [],
  );
  // A failed lookup is an error only when it leaves no results.
  return places.length > 0 ? places : (await Promise.all(lookups)).flat();
}
