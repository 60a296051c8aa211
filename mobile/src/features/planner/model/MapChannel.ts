import type { ZoneFeature } from '@vencejo/core';
import { pageMessageSchema, parseMessage } from '../../../../map/shared/messages';
import type { AppMessage, MapZone, PageMessage } from '../../../../map/shared/messages';
import { createPointCamera } from './camera';

/** In replay order: the camera depends on the insets. */
const STATE_TYPES = ['configure', 'moveCamera', 'setDrawing', 'setValidity', 'setMarkers'] as const;
type StateMessage = Extract<AppMessage, { type: (typeof STATE_TYPES)[number] }>;

function toMapZone({ geometry, properties: { id, layer } }: ZoneFeature): MapZone {
  if (!geometry) return { id, layer, rings: [] };
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return { id, layer, rings };
}

/** Keeps the map page's state and sends all of it each time the page loads. */
export class MapChannel {
  private isPageReady = false;
  private readonly stateMessages = new Map<StateMessage['type'], StateMessage>();
  private zones: readonly ZoneFeature[] = [];
  private sentRevisions = new Map<string, string>();

  constructor(private readonly postMessage: (data: string) => void) {}

  setState(message: StateMessage): void {
    this.stateMessages.set(message.type, message);
    this.sendMessage(message);
  }

  setZones(zones: readonly ZoneFeature[]): void {
    this.zones = zones;
    this.sendZoneChanges();
  }

  changeZoom(delta: number): void {
    this.sendMessage({ type: 'changeZoom', delta });
  }

  /** Returns the page's message, or null if `data` is not a valid one. */
  receiveMessage(data: string): PageMessage | null {
    const message = parseMessage(pageMessageSchema, data);
    if (message?.type === 'ready') this.replayState();
    if (message?.type === 'viewportChanged') {
      const camera = createPointCamera(message.viewport.center, message.viewport.zoom);
      this.stateMessages.set('moveCamera', { type: 'moveCamera', camera });
    }
    return message;
  }

  private replayState(): void {
    this.isPageReady = true;
    for (const message of STATE_TYPES.flatMap(type => this.stateMessages.get(type) ?? []))
      this.sendMessage(message);
    this.sentRevisions.clear();
    this.sendZoneChanges();
  }

  private sendZoneChanges(): void {
    const revisions = new Map(
      this.zones.map(({ properties }) => [properties.id, properties.revision]),
    );
    const upserted = this.zones
      .filter(({ properties }) => this.sentRevisions.get(properties.id) !== properties.revision)
      .map(toMapZone);
    const removedIds = [...this.sentRevisions.keys()].filter(id => !revisions.has(id));
    this.sentRevisions = revisions;
    if (upserted.length + removedIds.length > 0)
      this.sendMessage({ type: 'updateZones', upserted, removedIds });
  }

  private sendMessage(message: AppMessage): void {
    if (this.isPageReady) this.postMessage(JSON.stringify(message));
  }
}
