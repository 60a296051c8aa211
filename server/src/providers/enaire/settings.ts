import { z } from 'zod';

const servicePathSchema = z
  .string()
  .regex(/^(\/[\w.-]+)+$/, 'Expected a path such as /a/MapServer');

/** ENAIRE renames a service with each version, so the paths are settings. */
export const enaireSettingsShape = {
  AIRSPACE_ZONES_PATH: servicePathSchema.default(
    '/insigniads/rest/services/NSF_SRV/SRV_UAS_ZG_data_V2/FeatureServer',
  ),
  AIRSPACE_NOTAM_PATH: servicePathSchema.default(
    '/insigniads/rest/services/DINAMIC/UAS_NOTAM_SRV_DATA_V1/MapServer',
  ),
  AIRSPACE_NATURE_PATH: servicePathSchema.default(
    '/insignias/rest/services/ENP/ENP_APP_Local_V4/MapServer',
  ),
  AIRSPACE_VIEWER_PATH: servicePathSchema.default(
    '/insignias/rest/services/NSF/Drones_ZG_Aero_V3/MapServer',
  ),
  AIRSPACE_TIMEOUT_MS: z.coerce.number().int().positive().default(120_000),
  /** The delay before a request's first retry. It doubles with each further one. */
  AIRSPACE_RETRY_DELAY_MS: z.coerce.number().int().positive().default(2000),
};
