import L from 'leaflet';
import { colors } from '../../src/theme/tokens';
import type { AppMessage } from '../shared/messages';
import { MIN_DATA_ZOOM } from '../shared/tilePacks';
import { AreaEditor } from './AreaEditor';
import { addBaseMap } from './baseMap';
import { postToApp, subscribeToApp } from './bridge';
import { MAP_BOUNDS } from './coordinates';
import { MapCamera } from './MapCamera';
import { renderMarkers } from './markers';
import { reportPresses } from './presses';
import { addScale } from './scale';
import { addZoneOverlay } from './zoneOverlay';

const MIN_ZOOM = MIN_DATA_ZOOM + 1;
const MAX_ZOOM = 19;

for (const [name, value] of Object.entries(colors))
  document.documentElement.style.setProperty(`--${name}`, value);

const map = L.map('map', {
  center: MAP_BOUNDS.getCenter(),
  zoom: MIN_ZOOM,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  maxBoundsViscosity: 1,
  zoomControl: false,
  attributionControl: false,
  doubleClickZoom: false,
  // Leaflet enables this only for Safari, which a WKWebView's user agent does not name.
  tapHold: !L.Browser.chrome,
  renderer: L.svg({ padding: 0.5 }),
});

addScale(map);
reportPresses(map);
const updateZones = addZoneOverlay(map);
const markerGroup = L.layerGroup().addTo(map);
const editor = new AreaEditor(map);
const camera = new MapCamera(map);

function handleMessage(message: AppMessage): void {
  switch (message.type) {
    case 'configure':
      document.documentElement.lang = message.locale;
      camera.setInsets(message.insets);
      break;
    case 'moveCamera':
      camera.moveTo(message.camera);
      break;
    case 'changeZoom':
      camera.changeZoom(message.delta);
      break;
    case 'setDrawing':
      editor.setDrawing(message.drawing, message.selectedIndex);
      break;
    case 'setValidity':
      map.getContainer().classList.toggle('invalid', !message.isValid);
      break;
    case 'setMarkers':
      renderMarkers(markerGroup, message.deviceFix, message.inspectedPoint);
      break;
    case 'updateZones':
      updateZones(message.upserted, message.removedIds);
      break;
  }
}

subscribeToApp(handleMessage);
postToApp({ type: 'ready' });
void addBaseMap(map);
