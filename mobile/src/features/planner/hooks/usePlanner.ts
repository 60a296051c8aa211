import type { Flight } from '@vencejo/core';
import { useMemo, useState } from 'react';
import { useRecordsIfLoaded, useRecordStore } from '../../../store';
import type { DraftPlan } from '../../../store/useCreateDraftFlight';
import { useAirspaceCheck } from '../../airspace';
import type { AirspaceResult } from '../../airspace';
import { useAreaEditor } from './useAreaEditor';
import type { AreaEditor } from './useAreaEditor';
import { useDeviceLocation } from './useDeviceLocation';
import type { DeviceLocation } from './useDeviceLocation';
import { usePlannerMap } from './usePlannerMap';
import type { PlannerMap } from './usePlannerMap';
import { usePlanSettings } from './usePlanSettings';
import type { PlanSettings } from './usePlanSettings';
import { usePlanSite } from './usePlanSite';
import type { PlanSite } from './usePlanSite';
import { useSavePlan } from './useSavePlan';

export interface PlannerOptions {
  /** The flight being edited. */
  flight?: Flight;
  initialTemplate?: Flight;
  /** Resolves to the flight's id, or to null if the pilot cancelled. */
  storePlan(
    plan: DraftPlan,
    origin: { placeName?: string; template?: Flight },
  ): Promise<string | null>;
  onSaved(flightId: string): void;
}

export interface Planner {
  editor: AreaEditor;
  map: PlannerMap;
  site: PlanSite;
  location: DeviceLocation;
  settings: PlanSettings;
  /** Null while there is no valid area. */
  airspace: AirspaceResult | null;
  /** The flights that can be planned again, latest first. */
  earlierFlights: Flight[];
  planAgain(flight: Flight): void;
  isSaving: boolean;
  savePlan(): void;
}

/** Empty until the history is loaded, so that the map does not wait for it. */
function useOwnFlights(): Flight[] {
  const store = useRecordStore();
  const flights = useRecordsIfLoaded('flight');
  return useMemo(
    () =>
      (flights ?? [])
        .filter(flight => store.isOwnRecord(flight.id))
        .sort((a, b) => Date.parse(b.plannedStart) - Date.parse(a.plannedStart)),
    [store, flights],
  );
}

export function usePlanner(
  { flight, initialTemplate, storePlan, onSaved }: PlannerOptions,
  onLocationMissing: () => void,
): Planner {
  const [template, setTemplate] = useState(initialTemplate);
  const ownFlights = useOwnFlights();
  const sourceFlight = flight ?? template;
  const editor = useAreaEditor(sourceFlight?.geometry);
  const map = usePlannerMap(editor);
  const location = useDeviceLocation();
  const site = usePlanSite(editor, location, onLocationMissing);
  const settings = usePlanSettings(editor.area, { flight, template });

  const area = editor.error ? null : editor.area;
  const { maxHeightM, plannedStart, durationMin } = settings;
  const airspace = useAirspaceCheck(
    area && { area, maxHeightM, start: plannedStart, durationMin, stored: sourceFlight },
  );
  const saving = useSavePlan({
    plan: area &&
      airspace && {
        geometry: area,
        maxHeightM,
        plannedStart,
        durationMin,
        ...airspace.flightFields,
      },
    isChecking: airspace?.isLoading ?? false,
    storePlan: plan => storePlan(plan, { placeName: site.placeName, template }),
    onSaved,
    hasUnsavedChanges: editor.undoStack.length > 0 || settings.isEdited,
  });

  return {
    ...saving,
    editor,
    map,
    site,
    location,
    settings,
    airspace,
    earlierFlights: flight ? [] : ownFlights,
    planAgain(earlierFlight) {
      setTemplate(earlierFlight);
      site.loadArea(earlierFlight.geometry, earlierFlight.title);
    },
  };
}
