import type L from 'leaflet';
import { postToApp } from './bridge';
import { toLonLat } from './coordinates';

const DOUBLE_TAP_TIMEOUT_MS = 250;
const DOUBLE_TAP_DISTANCE = 24;

/**
 * Reports taps and long presses, and zooms on a double tap. Leaflet's own double tap also reports
 * both taps and ignores the distance between them, which would add vertices or zoom by mistake.
 */
export function reportPresses(map: L.Map): void {
  let pendingTap: { point: L.Point; timer: number } | null = null;

  map.on('click', ({ latlng, containerPoint }) => {
    if (pendingTap && pendingTap.point.distanceTo(containerPoint) < DOUBLE_TAP_DISTANCE) {
      clearTimeout(pendingTap.timer);
      pendingTap = null;
      map.setZoomAround(latlng, map.getZoom() + 1);
      return;
    }
    const timer = window.setTimeout(() => {
      if (pendingTap?.timer === timer) pendingTap = null;
      postToApp({ type: 'mapPressed', position: toLonLat(latlng), isLongPress: false });
    }, DOUBLE_TAP_TIMEOUT_MS);
    pendingTap = { point: containerPoint, timer };
  });

  map.on('contextmenu', ({ latlng }) =>
    postToApp({ type: 'mapPressed', position: toLonLat(latlng), isLongPress: true }),
  );
}
