import L from 'leaflet';
import { applyEdit } from '../shared/drawing';
import type { Drawing } from '../shared/drawing';
import { createAreaLayers } from './areaLayers';
import { postToApp } from './bridge';
import { HANDLE_SIZE, listHandles } from './handles';
import type { Handle } from './handles';

const PREVIEW_INTERVAL_MS = 120;

/** Draws the app's drawing and reports drags of its handles as edits. */
export class AreaEditor {
  private drawing: Drawing = { shape: 'polygon', vertices: [] };
  private selectedIndex: number | null = null;
  private isDragging = false;
  private lastPreviewMs = 0;
  private readonly areaGroup = L.layerGroup();
  private readonly handleGroup = L.layerGroup();

  constructor(private readonly map: L.Map) {
    map.addLayer(this.areaGroup).addLayer(this.handleGroup);
    map.on('moveend', () => this.render());
  }

  setDrawing(drawing: Drawing, selectedIndex: number | null): void {
    this.drawing = drawing;
    this.selectedIndex = selectedIndex;
    this.render();
  }

  private render(): void {
    if (this.isDragging) return;
    this.renderArea(this.drawing);
    this.handleGroup.clearLayers();
    for (const handle of listHandles(this.map, this.drawing, this.selectedIndex))
      this.handleGroup.addLayer(this.createMarker(handle));
  }

  private renderArea(drawing: Drawing, radiusHandlePosition?: L.LatLng): void {
    this.areaGroup.clearLayers();
    for (const layer of createAreaLayers(this.map, drawing, radiusHandlePosition))
      this.areaGroup.addLayer(layer);
  }

  private createMarker(handle: Handle): L.Marker {
    const { className, position, pressMessage, zIndexOffset = 0 } = handle;
    const icon = L.divIcon({
      className: `handle ${className}`,
      iconSize: [HANDLE_SIZE, HANDLE_SIZE],
    });
    const marker = L.marker(position, { icon, zIndexOffset, draggable: true, keyboard: false });
    return marker.on({
      click: () => pressMessage && postToApp(pressMessage),
      // Holding a handle before dragging it is not a long press on the map.
      contextmenu: L.DomEvent.stopPropagation,
      dragstart: () => this.startDrag(marker),
      drag: () => this.previewDrag(handle, marker.getLatLng()),
      dragend: () => this.finishDrag(handle, marker.getLatLng()),
    });
  }

  private startDrag(draggedMarker: L.Marker): void {
    this.isDragging = true;
    for (const marker of this.handleGroup.getLayers())
      if (marker !== draggedMarker) this.handleGroup.removeLayer(marker);
  }

  private previewDrag(handle: Handle, position: L.LatLng): void {
    const edit = handle.getEdit(position);
    const radiusHandlePosition = edit.kind === 'resizeCircle' ? position : undefined;
    this.renderArea(applyEdit(this.drawing, edit), radiusHandlePosition);
    if (performance.now() - this.lastPreviewMs < PREVIEW_INTERVAL_MS) return;
    this.lastPreviewMs = performance.now();
    postToApp({ type: 'drawingEdited', edit, isFinal: false });
  }

  private finishDrag(handle: Handle, position: L.LatLng): void {
    const edit = handle.getEdit(position);
    this.drawing = applyEdit(this.drawing, edit);
    postToApp({ type: 'drawingEdited', edit, isFinal: true });
    // Leaflet suppresses the click that ends a drag only while the dragged marker still exists.
    setTimeout(() => {
      this.isDragging = false;
      this.render();
    });
  }
}
