import type { LonLat } from '@vencejo/core';
import { useState } from 'react';
import type { PageMessage, Viewport } from '../../../../map/shared/messages';
import { useZoneOutlines } from '../../airspace';
import type { AreaEditor } from './useAreaEditor';
import { useLayerVisibility } from './useLayerVisibility';
import type { LayerVisibility } from './useLayerVisibility';

export interface PlannerMap extends LayerVisibility {
  viewport: Viewport | null;
  outlines: ReturnType<typeof useZoneOutlines>;
  /** The point whose zones are listed. */
  inspectedPoint: LonLat | null;
  closeInspection(): void;
  handleMessage(message: PageMessage): void;
}

/** What the map shows besides the drawing, and what its gestures do. */
export function usePlannerMap({ tool, selectedIndex, dispatch }: AreaEditor): PlannerMap {
  const layerVisibility = useLayerVisibility();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [inspectedPoint, setInspectedPoint] = useState<LonLat | null>(null);
  const outlines = useZoneOutlines(
    viewport && { bbox: viewport.bbox, zoom: viewport.zoom, layers: layerVisibility.visibleLayers },
  );

  function handlePress(position: LonLat, isLongPress: boolean): void {
    if (isLongPress) setInspectedPoint(position);
    else if (selectedIndex !== null) dispatch({ type: 'clearSelection' });
    else if (tool === 'zones') setInspectedPoint(position);
    else dispatch({ type: 'drawAt', position });
  }

  function handleMessage(message: PageMessage): void {
    switch (message.type) {
      case 'ready':
        // A page that reloads during a drag never sends the final edit.
        return dispatch({ type: 'clearPreview' });
      case 'viewportChanged':
        return setViewport(message.viewport);
      case 'mapPressed':
        return handlePress(message.position, message.isLongPress);
      case 'vertexPressed':
        return dispatch({ type: 'pressVertex', index: message.index });
      case 'drawingEdited':
        return dispatch({ type: message.isFinal ? 'edit' : 'previewEdit', edit: message.edit });
    }
  }

  return {
    ...layerVisibility,
    viewport,
    outlines,
    inspectedPoint,
    closeInspection: () => setInspectedPoint(null),
    handleMessage,
  };
}
