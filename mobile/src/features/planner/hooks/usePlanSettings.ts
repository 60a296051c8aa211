import {
  getDefaultStart,
  getMaxHeightM,
  getSiteTimeZone,
  MAX_HEIGHT_M,
  OPEN_CATEGORY_MAX_HEIGHT_M,
} from '@vencejo/core';
import type { Flight, FlightArea } from '@vencejo/core';
import { useMemo, useState } from 'react';
import { useNow } from '../../../hooks';
import { MADRID } from '../model/camera';
import { DEFAULT_RADIUS_M } from '../model/drawingArea';

const DEFAULT_DURATION_MIN = 30;
const FALLBACK_AREA: FlightArea = { type: 'Point', coordinates: MADRID, radiusM: DEFAULT_RADIUS_M };

type SettingValues = Pick<Flight, 'maxHeightM' | 'plannedStart' | 'durationMin'>;

export interface PlanSettings extends SettingValues {
  timeZone: string;
  /** An existing flight keeps its category's limit. A new one takes its category from the height. */
  heightLimitM: number;
  isEdited: boolean;
  updateSettings(patch: Partial<SettingValues>): void;
}

/** The height and time of the plan. A template gives its height and duration, but not its start. */
export function usePlanSettings(
  area: FlightArea | null,
  { flight, template }: { flight?: Flight; template?: Flight },
): PlanSettings {
  const nowMs = useNow();
  const [edits, setEdits] = useState<Partial<SettingValues>>({});
  const siteArea = area ?? FALLBACK_AREA;
  const defaultStart = useMemo(() => getDefaultStart(nowMs, siteArea), [nowMs, siteArea]);
  const timeZone = useMemo(() => getSiteTimeZone(siteArea), [siteArea]);
  const source = flight ?? template;

  return {
    maxHeightM: source?.maxHeightM ?? OPEN_CATEGORY_MAX_HEIGHT_M,
    durationMin: source?.durationMin ?? DEFAULT_DURATION_MIN,
    plannedStart: flight?.plannedStart ?? defaultStart,
    ...edits,
    timeZone,
    heightLimitM: flight ? getMaxHeightM(flight.category) : MAX_HEIGHT_M,
    isEdited: Object.keys(edits).length > 0,
    updateSettings: patch => setEdits(current => ({ ...current, ...patch })),
  };
}
