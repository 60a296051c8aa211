import { createInstance } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'es',
  initAsync: false,
  // Strings go into Text components. Code that builds HTML escapes them there.
  interpolation: { escapeValue: false },
});
