import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseSettings, settingsSchema } from '../src/settings';

const EXAMPLE = readFileSync('.env.example', 'utf8');
const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://vencejo@127.0.0.1/vencejo',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'no-reply@vencejo.test',
  AUTH_SECRET: 'a'.repeat(32),
  PUBLIC_URL: 'https://api.vencejo.test',
  FILES_DIR: 'files',
};

test('.env.example lists exactly the settings', () => {
  const names = EXAMPLE.match(/(?<=^#?)\w+(?==)/gm);
  expect(new Set(names)).toEqual(new Set(Object.keys(settingsSchema.shape)));
});

test('.env.example is valid once the required settings are filled in', () => {
  const settings = parseSettings(settingsSchema, { ...parseEnv(EXAMPLE), ...REQUIRED_SETTINGS });
  expect(settings.AIRSPACE_URL).toBe('https://servais.enaire.es');
});

test('an invalid setting is named without its value', () => {
  const environment = { ...REQUIRED_SETTINGS, SMTP_URL: 'user:password@mail.vencejo.test' };
  expect(() => parseSettings(settingsSchema, environment)).toThrow(
    new Error(
      'Invalid settings (see .env.example):\n  SMTP_URL: Expected an smtp:// or smtps:// URL',
    ),
  );
});
