import type { Language } from '@vencejo/core';

/** Spanish, and Spain's co-official languages: Catalan, Galician and Basque. */
const SPANISH_LOCALE_PATTERN = /^(es|ca|gl|eu)(-|$)/;

export function getLanguage(): Language {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return SPANISH_LOCALE_PATTERN.test(locale) ? 'es' : 'en';
}
