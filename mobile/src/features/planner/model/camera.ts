import { getAreaBbox } from '@vencejo/core';
import type { FlightArea, LonLat } from '@vencejo/core';
import type { Camera } from '../../../../map/shared/messages';

export const MADRID: LonLat = [-3.7038, 40.4168];

/** Shows the default circle with the towns, roads and zone boundaries around it. */
const SITE_ZOOM = 14;
const CITY_ZOOM = 11;
const MAX_AREA_ZOOM = 17;

export function createPointCamera([longitude, latitude]: LonLat, zoom = SITE_ZOOM): Camera {
  return { bbox: [longitude, latitude, longitude, latitude], maxZoom: zoom };
}

export function createAreaCamera(area: FlightArea): Camera {
  return { bbox: getAreaBbox(area), maxZoom: area.type === 'Point' ? SITE_ZOOM : MAX_AREA_ZOOM };
}

export const FALLBACK_CAMERA = createPointCamera(MADRID, CITY_ZOOM);
