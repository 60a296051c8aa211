import { z } from 'zod';
import { STARTER_GEODATA_DIRECTORY } from './paths';
import { enaireSettingsShape } from './providers/enaire/settings';

const originSchema = z
  .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' })
  .transform(url => url.replace(/\/+$/, ''));

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string(),
  AUTH_SECRET: z.string().min(16),
  PUBLIC_URL: originSchema,
  FILES_DIR: z.string(),

  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  /** The airspace mirror can hold two connections for minutes. */
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  GEODATA_DIR: z.string().default(STARTER_GEODATA_DIRECTORY),

  AIRSPACE_URL: originSchema.optional(),
  ...enaireSettingsShape,
  GEOCODER_URL: originSchema.optional(),

  WEATHER_URL: originSchema.optional(),
  WEATHER_KEY: z.string().optional(),
  KP_URL: originSchema.optional(),

  ASSISTANT_URL: originSchema.optional(),
  ASSISTANT_KEY: z.string().optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(20_000),

  APP_STORE_URL: originSchema.optional(),
  APP_STORE_SANDBOX_URL: originSchema.optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  /** The In-App Purchase key (`.p8`) from App Store Connect. */
  APP_STORE_KEY_FILE: z.string().optional(),

  GOOGLE_PLAY_URL: originSchema.optional(),
  GOOGLE_OAUTH_URL: originSchema.optional(),
  /** The JSON key of a service account with access to the Play Console. */
  GOOGLE_PLAY_KEY_FILE: z.string().optional(),

  /** The accounts for which sandbox purchases, which cost nothing, grant a plan. */
  STORE_TESTER_EMAILS: z
    .string()
    .transform(list => list.toLowerCase().split(/[\s,]+/))
    .default([]),
});
export type Settings = z.output<typeof settingsSchema>;

/** Parses environment variables with `schema`. An empty variable counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in variables ? message : 'Required, but not set'}`;
  });
  throw new Error(['Invalid settings (see .env.example):', ...problems].join('\n'));
}
