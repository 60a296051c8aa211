import { AIRCRAFT_NOTES } from './aircraft';
import { CATEGORY_NOTES } from './categories';
import type { Note } from './note';
import { OPERATOR_NOTES } from './operators';
import { PLANNING_NOTES } from './planning';
import { URBAN_NOTES } from './urban';
import { WEATHER_NOTES } from './weather';
import { ZONE_NOTES } from './zones';

export type { Note };

export const NOTES: readonly Note[] = [
  ...OPERATOR_NOTES,
  ...AIRCRAFT_NOTES,
  ...CATEGORY_NOTES,
  ...URBAN_NOTES,
  ...ZONE_NOTES,
  ...PLANNING_NOTES,
  ...WEATHER_NOTES,
];
