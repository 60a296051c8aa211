import type { Language } from '@vencejo/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../store';
import { Formatter } from './format';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'es';
}

export function useFormatter(): Formatter {
  const language = useLanguage();
  const { speedUnit, heightUnit, temperatureUnit } = useProfile();
  return useMemo(
    () => new Formatter(language, { speedUnit, heightUnit, temperatureUnit }),
    [language, speedUnit, heightUnit, temperatureUnit],
  );
}
