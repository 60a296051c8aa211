import { z } from 'zod';
import { labelSchema, makeOptional } from './fields';
import { operatorNumberSchema } from './operatorNumber';

export const LANGUAGES = ['en', 'es'] as const;
export const SPEED_UNITS = ['ms', 'kmh', 'knots'] as const;
export const HEIGHT_UNITS = ['metres', 'feet'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

export type Language = (typeof LANGUAGES)[number];
export type SpeedUnit = (typeof SPEED_UNITS)[number];
export type HeightUnit = (typeof HEIGHT_UNITS)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** The user-editable part of an account. Its record id is the user id. */
export const profileSchema = z.object({
  /** Empty until the user completes profile setup. */
  name: labelSchema.default(''),
  operatorRegNo: makeOptional(operatorNumberSchema),
  phone: makeOptional(
    z
      .string()
      .trim()
      .regex(/^[+(]*\d[\d ().-]{5,24}$/, 'invalidPhone'),
  ),
  language: z.enum(LANGUAGES).default('es'),
  speedUnit: z.enum(SPEED_UNITS).default('ms'),
  heightUnit: z.enum(HEIGHT_UNITS).default('metres'),
  temperatureUnit: z.enum(TEMPERATURE_UNITS).default('celsius'),
  remindersEnabled: z.boolean().default(true),
});
