import { MS_PER_DAY, MS_PER_HOUR } from '../time';
import { FORECAST_DAY_COUNT } from './forecast';
import { WEATHER_LIMITS } from './limits';
import type { KpReport, KpSlot } from './schema';
import { getSpanBounds, toIsoString } from './span';
import type { WeatherSpan } from './span';

export const KP_SLOT_MS = 3 * MS_PER_HOUR;

/** Reaches back to the site's last midnight from any time of day. */
const KP_HISTORY_MS = MS_PER_DAY + KP_SLOT_MS;

/** Kp comes in thirds and is rounded first, as NOAA does: 4.67 is a G1 storm. */
export function getKpLevel(kp: number): 'high' | 'caution' | null {
  if (Math.round(kp) >= WEATHER_LIMITS.highKp) return 'high';
  return Math.round(kp) >= WEATHER_LIMITS.cautionKp ? 'caution' : null;
}

function getSlotStart(timeMs: number): string {
  return toIsoString(Math.floor(timeMs / KP_SLOT_MS) * KP_SLOT_MS);
}

export function findKpSlot(slots: readonly KpSlot[], timeMs: number): KpSlot | undefined {
  const start = getSlotStart(timeMs);
  return slots.find(slot => slot.start === start);
}

/**
 * Orders the slots around `nowMs`, with the outlook where the forecast has none. The running slot
 * takes the larger of its estimate and the last observation, because estimates lag behind a storm.
 */
export function buildKpReport(
  forecastSlots: readonly KpSlot[],
  outlookSlots: readonly KpSlot[],
  nowMs: number,
): KpReport {
  const first = getSlotStart(nowMs - KP_HISTORY_MS);
  const last = getSlotStart(nowMs + FORECAST_DAY_COUNT * MS_PER_DAY + KP_SLOT_MS);
  const runningStart = getSlotStart(nowMs);
  const slotsByStart = new Map([...outlookSlots, ...forecastSlots].map(slot => [slot.start, slot]));
  const orderedSlots = [...slotsByStart.values()]
    .filter(({ start }) => start >= first && start <= last)
    .sort((left, right) => (left.start < right.start ? -1 : 1));
  const lastObservation = orderedSlots.findLast(
    slot => slot.source === 'observed' && slot.start <= runningStart,
  );
  const slots = orderedSlots.map(slot =>
    lastObservation && slot.start === runningStart
      ? { ...slot, kp: Math.max(slot.kp, lastObservation.kp) }
      : slot,
  );
  return { current: findKpSlot(slots, nowMs)?.kp ?? null, slots };
}

export interface SpanKp {
  /** The first slot with the highest Kp. */
  peak: KpSlot | undefined;
  isComplete: boolean;
  hasOutlook: boolean;
}

/** The slots that overlap `span`. */
export function selectKpSlots(slots: readonly KpSlot[], span: WeatherSpan): KpSlot[] {
  const { startMs, endMs } = getSpanBounds(span);
  const [first, end] = [getSlotStart(startMs), toIsoString(endMs)];
  return slots.filter(({ start }) => start >= first && start < end);
}

export function findSpanKp(allSlots: readonly KpSlot[], span: WeatherSpan): SpanKp {
  const { startMs, endMs } = getSpanBounds(span);
  const expectedCount = Math.ceil(endMs / KP_SLOT_MS) - Math.floor(startMs / KP_SLOT_MS);
  const slots = selectKpSlots(allSlots, span);
  const maxKp = Math.max(...slots.map(slot => slot.kp));
  return {
    peak: slots.find(slot => slot.kp === maxKp),
    isComplete: slots.length === Math.max(1, expectedCount),
    hasOutlook: slots.some(slot => slot.source === 'outlook'),
  };
}
