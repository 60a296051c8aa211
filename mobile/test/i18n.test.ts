import { en } from '../src/i18n/en';
import { es } from '../src/i18n/es';

function flattenStrings(table: object, prefix = ''): [string, string][] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(table: object) {
  return Object.fromEntries(
    flattenStrings(table).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

test('English and Spanish have the same keys and placeholders', () => {
  expect(listPlaceholdersByKey(es)).toEqual(listPlaceholdersByKey(en));
});

test('no string is empty', () => {
  expect([...flattenStrings(en), ...flattenStrings(es)].filter(([, text]) => !text.trim())).toEqual(
    [],
  );
});
