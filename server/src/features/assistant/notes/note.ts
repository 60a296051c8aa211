import type { Language } from '@vencejo/core';

export type Citation = Record<Language, string>;

interface NoteContent {
  title: string;
  text: string;
  /** Comma-separated words and phrases with which pilots ask about the topic. Never displayed. */
  keywords: string;
}

export interface Note extends Record<Language, NoteContent> {
  id: string;
  citations: Citation[];
}

export function citeDecree(provision: string): Citation {
  return { en: `Royal Decree 517/2024, ${provision}`, es: `Real Decreto 517/2024, ${provision}` };
}

export function citeRegulation(provision: string, number = '2019/947'): Citation {
  return {
    en: `Regulation (EU) ${number}, ${provision}`,
    es: `Reglamento (UE) ${number}, ${provision}`,
  };
}

export const APP_CITATION: Citation = {
  en: 'Vencejo’s own guidance, not a legal rule',
  es: 'Criterio de Vencejo, no una norma',
};

export const ENAIRE_CITATION: Citation = {
  en: 'Data published by ENAIRE (drones.enaire.es)',
  es: 'Datos publicados por ENAIRE (drones.enaire.es)',
};
