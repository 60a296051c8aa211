import { doBboxesIntersect, getAreaBbox } from '@vencejo/core';
import type { Bbox, FlightArea, LonLat } from '@vencejo/core';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Camera } from '../../../../map/shared/messages';
import type { LocationResult } from '../../../device';
import { createAreaCamera, createPointCamera, FALLBACK_CAMERA } from '../model/camera';
import { isDrawingBlank } from '../model/drawingArea';
import type { AreaEditor } from './useAreaEditor';
import type { DeviceLocation } from './useDeviceLocation';

/** A chosen place titles the flight only while the area stays this close to it. */
const PLACE_NAME_RANGE_M = 1000;

export interface PlanSite {
  camera: Camera;
  placeName: string | undefined;
  showArea(): void;
  showPosition(position: LonLat): void;
  /** Also moves a circle there. A polygon stays where it was drawn. */
  goToPlace(position: LonLat, name?: string): void;
  loadArea(area: FlightArea, name?: string): void;
}

/** Where the planner looks. A new plan starts at the device, or calls `onLocationMissing`. */
export function usePlanSite(
  { area, drawing, dispatch }: AreaEditor,
  location: DeviceLocation,
  onLocationMissing: () => void,
): PlanSite {
  const [camera, setCamera] = useState(() => (area ? createAreaCamera(area) : FALLBACK_CAMERA));
  const [place, setPlace] = useState<{ name?: string; bbox: Bbox }>();

  const handleFirstFix = useEffectEvent((result: LocationResult) => {
    const hasPilotStarted = place !== undefined || !isDrawingBlank(drawing);
    if (hasPilotStarted) return;
    if (result.status !== 'located') return onLocationMissing();
    dispatch({ type: 'setInitialCenter', position: result.coordinates });
    setCamera(createPointCamera(result.coordinates));
  });
  const locateNewPlan = useEffectEvent(() => {
    if (!area) void location.requestLocation().then(result => handleFirstFix(result));
  });
  useEffect(() => locateNewPlan(), []);

  function showPlace(placeCamera: Camera, name: string | undefined): void {
    setCamera(placeCamera);
    setPlace({ name, bbox: placeCamera.bbox });
  }

  const isNearPlace =
    area && place && doBboxesIntersect(getAreaBbox(area, PLACE_NAME_RANGE_M), place.bbox);

  return {
    camera,
    placeName: isNearPlace ? place.name : undefined,
    showArea: () => area && setCamera(createAreaCamera(area)),
    showPosition: position => setCamera(createPointCamera(position)),
    goToPlace(position, name) {
      dispatch({ type: 'edit', edit: { kind: 'moveCircle', center: position } });
      showPlace(createPointCamera(position), name);
    },
    loadArea(loadedArea, name) {
      dispatch({ type: 'loadArea', area: loadedArea });
      showPlace(createAreaCamera(loadedArea), name);
    },
  };
}
