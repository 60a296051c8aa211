import type { LonLat } from '@vencejo/core';
import type { EsriFeature } from './shapes';

type Attributes = EsriFeature['attributes'];

/** A zone of the aeronautical or infrastructure layer, from the ground to 900 m by default. */
export function buildUasZone(attributes: Attributes, ...rings: LonLat[][]): EsriFeature {
  return {
    attributes: {
      identifier: '',
      name: '',
      message: '',
      type: 'REQ_AUTHORIZATION',
      extendedProperties: null,
      lower: 0,
      lowerReference: 'AGL',
      upper: 900,
      upperReference: 'AGL',
      uom: 'M',
      ...attributes,
    },
    geometry: { rings },
  };
}

/** A temporary restriction from the surface to 1,000 ft by default. */
export function buildNotam(attributes: Attributes, ring?: LonLat[]): EsriFeature {
  return {
    attributes: {
      qcode: 'RTCA',
      itemD: '',
      itemF: 'SFC',
      itemG: '01000FT AGL',
      affectedElement: `DIN${attributes.notamId}`,
      ...attributes,
    },
    geometry: ring ? { rings: [ring] } : null,
  };
}
