import { getLanguage } from '../../src/device/native/language';

test.each([
  ['es-ES', 'es'],
  ['ca-ES', 'es'],
  ['eu', 'es'],
  ['en-ES', 'en'],
  ['de-DE', 'en'],
])('maps the locale %s to %s', (locale, expectedLanguage) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ locale });
  expect(getLanguage()).toBe(expectedLanguage);
});
