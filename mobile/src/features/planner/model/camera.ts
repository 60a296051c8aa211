import { getAreaBbox } from '@vencejo/core';
import type { FlightArea, LonLat } from '@vencejo/core';
import type { Camera } from '../../../../map/shared/messages';
import { DEFAULT_RADIUS_M } from './drawingArea';

export const MADRID: LonLat = [-3.7038, 40.4168];

/** Shows the default circle with the towns, roads and zone boundaries around it. */
const SITE_ZOOM = 14;
const CITY_ZOOM = 11;
const MAX_AREA_ZOOM = 17;

export function createPointCamera([longitude, latitude]: LonLat, zoom = SITE_ZOOM): Camera {
  return { bbox: [longitude, latitude, longitude, latitude], maxZoom: zoom };
}

export function createAreaCamera(area: FlightArea): Camera {
  const isLegibleAtSiteZoom = area.type === 'Point' && area.radiusM >= DEFAULT_RADIUS_M;
  return { bbox: getAreaBbox(area), maxZoom: isLegibleAtSiteZoom ? SITE_ZOOM : MAX_AREA_ZOOM };
}

export const FALLBACK_CAMERA = createPointCamera(MADRID, CITY_ZOOM);
