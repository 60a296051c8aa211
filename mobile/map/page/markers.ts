import type { LonLat } from '@vencejo/core';
import L from 'leaflet';
import { colors } from '../../src/theme/tokens';
import type { DeviceFix } from '../shared/messages';
import { toLatLng } from './coordinates';
import { createStaticMarker } from './labels';

const ACCURACY_STYLE = { color: colors.navy, stroke: false, fillOpacity: 0.08, interactive: false };

export function renderMarkers(
  group: L.LayerGroup,
  deviceFix: DeviceFix | null,
  inspectedPoint: LonLat | null,
): void {
  group.clearLayers();
  if (deviceFix) {
    const position = toLatLng(deviceFix.coordinates);
    group.addLayer(L.circle(position, { ...ACCURACY_STYLE, radius: deviceFix.accuracyM }));
    group.addLayer(createStaticMarker(position, { className: 'dot' }));
  }
  if (inspectedPoint)
    group.addLayer(createStaticMarker(toLatLng(inspectedPoint), { className: 'dot inspected' }));
}
