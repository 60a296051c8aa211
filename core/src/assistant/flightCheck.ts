import { z } from 'zod';
import { layerStatesSchema, VERDICTS } from '../airspace';
import { VERDICT_LEVELS } from '../briefing';
import { briefingFindingsSchema, instantSchema, zoneHitSchema } from '../records';
import type { BriefingLevel, Finding } from '../records';
import { getWeatherLevel, weatherSnapshotSchema } from '../weather';

/** The verdicts that the server computed for the flight that a question is about. */
export const flightCheckSchema = z.object({
  title: z.string(),
  start: instantSchema,
  timeZone: z.string(),
  maxHeightM: z.number(),
  /** `elapsed`: the planned time has passed. `recorded`: a closed flight's stored results. */
  basis: z.enum(['current', 'elapsed', 'recorded']),
  airspace: z.object({
    verdict: z.enum(VERDICTS),
    isUncertain: z.boolean(),
    layers: layerStatesSchema,
    /** The most severe of the hits that apply or may apply. */
    hits: z.array(zoneHitSchema.pick({ name: true, identifier: true, type: true, applies: true })),
    omittedHitCount: z.int(),
    /** A lower flight height at which no zone prohibits the flight or requires permission. */
    suggestedHeightM: z.number().nullable(),
  }),
  /** Null if a closed flight stored none. */
  weather: weatherSnapshotSchema.nullable(),
  /** Null if they can be neither computed for the caller nor read from the flight. */
  findings: briefingFindingsSchema.nullable(),
  /** The findings are those stored at submission. */
  areFindingsRecorded: z.boolean(),
});
export type FlightCheck = z.output<typeof flightCheckSchema>;

export const FLIGHT_CHECK_TOPICS = ['airspace', 'weather', 'drone', 'paperwork'] as const;
export type FlightCheckTopic = (typeof FLIGHT_CHECK_TOPICS)[number];

function getFindingsLevel(findings: Finding[] | undefined): BriefingLevel {
  return findings ? (findings[0]?.level ?? 'clear') : 'unknown';
}

/** A check of a time that has passed is never `clear`, because the flight can only be flown later. */
export function getFlightCheckLevel(
  { basis, airspace, weather, findings }: FlightCheck,
  topic: FlightCheckTopic,
): BriefingLevel {
  const levels: Record<FlightCheckTopic, BriefingLevel> = {
    airspace: VERDICT_LEVELS[airspace.verdict],
    weather: weather ? getWeatherLevel(weather.warnings, weather.stale) : 'unknown',
    drone: getFindingsLevel(findings?.drone),
    paperwork: getFindingsLevel(findings?.paperwork),
  };
  return basis === 'elapsed' && levels[topic] === 'clear' ? 'unknown' : levels[topic];
}
