import { z } from 'zod';
import { lonLatSchema } from '../records/area';
import { dateSchema, instantSchema } from '../records/fields';

/** Null means that the provider has no value. It is never read as zero. */
export const weatherValueSchema = z.number().nullable();

/** Gusts and precipitation describe the hour before `time`. The other values are instantaneous. */
const weatherHourSchema = z.object({
  time: instantSchema,
  temperatureC: weatherValueSchema,
  precipitationPercent: weatherValueSchema,
  /** A WMO 4677 present-weather code. */
  weatherCode: weatherValueSchema,
  visibilityM: weatherValueSchema,
  windAt10mMs: weatherValueSchema,
  windAt80mMs: weatherValueSchema,
  windAt120mMs: weatherValueSchema,
  windAt180mMs: weatherValueSchema,
  /** The bearing that the wind at 10 m blows from. */
  windDirectionDeg: weatherValueSchema,
  gustMs: weatherValueSchema,
});
export type WeatherHour = z.output<typeof weatherHourSchema>;

/** The extremes of the known hourly values in one calendar day at the site. */
const weatherDaySchema = z.object({
  date: dateSchema,
  /** The most severe code between sunrise and sunset. */
  weatherCode: weatherValueSchema,
  minTemperatureC: weatherValueSchema,
  maxTemperatureC: weatherValueSchema,
  sunrise: instantSchema.nullable(),
  sunset: instantSchema.nullable(),
});
export type WeatherDay = z.output<typeof weatherDaySchema>;

export const forecastSchema = z.object({
  current: weatherHourSchema.nullable(),
  /** Ascending, and including the midnight that ends the last day. */
  hours: z.array(weatherHourSchema),
  days: z.array(weatherDaySchema),
});
export type Forecast = z.output<typeof forecastSchema>;

/** Three hours from `start`. An `outlook` slot holds the maximum expected in its UTC day. */
export const kpSlotSchema = z.object({
  start: instantSchema,
  kp: z.number().min(0).max(9),
  source: z.enum(['observed', 'forecast', 'outlook']),
});
export type KpSlot = z.output<typeof kpSlotSchema>;

const kpReportSchema = z.object({ current: weatherValueSchema, slots: z.array(kpSlotSchema) });
export type KpReport = z.output<typeof kpReportSchema>;

const freshnessShape = {
  /** When the server fetched the data from its provider. */
  updatedAt: instantSchema,
  /** The data is a last copy that could not be refreshed. */
  stale: z.boolean(),
};

/** The body of `GET /weather`. The forecast and Kp fail independently; a missing one is null. */
export const weatherSchema = z.object({
  /** The centre of the grid cell. */
  center: lonLatSchema,
  timeZone: z.string(),
  forecast: forecastSchema.extend(freshnessShape).nullable(),
  kp: kpReportSchema.extend(freshnessShape).nullable(),
});
export type Weather = z.output<typeof weatherSchema>;
