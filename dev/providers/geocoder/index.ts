import { Router } from 'express';
import { toSearchKey } from '../../../server/src/features/places/searchKeys';
import { GEOCODER_PATH } from '../../../server/src/providers/geocoder';

const SAMPLE_ADDRESSES = [
  {
    type: 'callejero',
    address: 'CALLE GRAN VIA, Madrid',
    province: 'Madrid',
    lat: 40.4203,
    lng: -3.7058,
  },
  {
    type: 'portal',
    address: 'CALLE ALCALA 42, Madrid',
    province: 'Madrid',
    lat: 40.4184,
    lng: -3.6966,
  },
  {
    type: 'callejero',
    address: 'PASEO CASTELLANA, Madrid',
    province: 'Madrid',
    lat: 40.4531,
    lng: -3.6905,
  },
  {
    type: 'callejero',
    address: 'AVENIDA DIAGONAL, Barcelona',
    province: 'Barcelona',
    lat: 41.3966,
    lng: 2.1597,
  },
  {
    type: 'portal',
    address: 'CALLE MALLORCA 401, Barcelona',
    province: 'Barcelona',
    lat: 41.4036,
    lng: 2.1744,
  },
  {
    type: 'toponimo',
    address: 'Torre del Oro, Sevilla',
    province: 'Sevilla',
    lat: 37.3824,
    lng: -5.9963,
  },
].map((address, index) => ({ id: String(index + 1), ...address }));

function matchesQuery(address: string, query: string): boolean {
  const words = toSearchKey(query)
    .replace(/\b(de|del|la|el)\b/g, '')
    .split(' ');
  return words.every(word => toSearchKey(address).includes(word));
}

/** Speaks CartoCiudad's `candidates` and `find`. As there, a street candidate has no position. */
export function createGeocoderStandIn(): { router: Router } {
  const router = Router();
  router.get(`${GEOCODER_PATH}/candidates`, ({ query }, response) => {
    const matches = SAMPLE_ADDRESSES.filter(({ address }) =>
      matchesQuery(address, String(query.q)),
    );
    response.json(
      matches.map(match => (match.type === 'callejero' ? { ...match, lat: 0, lng: 0 } : match)),
    );
  });
  router.get(`${GEOCODER_PATH}/find`, ({ query }, response) => {
    const match = SAMPLE_ADDRESSES.find(({ id, type }) => id === query.id && type === query.type);
    if (match) response.json(match);
    else response.sendStatus(204);
  });
  return { router };
}
