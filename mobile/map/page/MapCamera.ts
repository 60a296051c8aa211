import L from 'leaflet';
import type { Camera, MapInsets } from '../shared/messages';
import { postToApp } from './bridge';
import { MAP_BOUNDS, toLonLat } from './coordinates';

/** Room for the handles and labels around a fitted area. */
const FIT_PADDING = L.point(56, 32);

/** Positions the map within the part that the app's controls leave uncovered. */
export class MapCamera {
  private insets: MapInsets = { top: 0, bottom: 0 };

  constructor(private readonly map: L.Map) {
    map.on('moveend', () => this.reportViewport());
  }

  setInsets(insets: MapInsets): void {
    this.insets = insets;
    this.map.getContainer().style.setProperty('--inset-bottom', `${insets.bottom}px`);
  }

  moveTo({ bbox: [west, south, east, north], maxZoom }: Camera): void {
    const bounds = L.latLngBounds([south, west], [north, east]);
    // An imported area can lie outside the base map and must still be reachable.
    this.map.setMaxBounds(undefined);
    this.map.fitBounds(bounds, {
      maxZoom,
      animate: false,
      paddingTopLeft: FIT_PADDING.add([0, this.insets.top]),
      paddingBottomRight: FIT_PADDING.add([0, this.insets.bottom]),
    });
    if (MAP_BOUNDS.contains(bounds)) this.map.setMaxBounds(MAP_BOUNDS);
  }

  changeZoom(delta: number): void {
    this.map.setZoomAround(this.getCenter(), this.map.getZoom() + delta);
  }

  private getCenter(): L.LatLng {
    const { x: width, y: height } = this.map.getSize();
    const { top, bottom } = this.insets;
    return this.map.containerPointToLatLng([width / 2, (top + height - bottom) / 2]);
  }

  private reportViewport(): void {
    const { map } = this;
    const bounds = map.getBounds();
    postToApp({
      type: 'viewportChanged',
      viewport: {
        bbox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
        center: toLonLat(this.getCenter()),
        zoom: map.getZoom(),
      },
    });
  }
}
