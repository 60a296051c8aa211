import type { Language } from '@vencejo/core';
import { NOTES } from '../notes';
import type { Note } from '../notes';
import { NoteIndex } from './NoteIndex';
import { splitWords, VOCABULARIES } from './vocabulary';

const NOTE_INDEXES: Record<Language, NoteIndex> = {
  en: new NoteIndex(NOTES, 'en'),
  es: new NoteIndex(NOTES, 'es'),
};

/** Single letters are skipped, because the Spanish stop list holds the whole alphabet. */
function countStopWords(question: string, language: Language): number {
  return splitWords(question).filter(
    word => word.length > 1 && VOCABULARIES[language].stopWords.has(word),
  ).length;
}

/** Searches in the question's language. `defaultLanguage` goes first when stop words do not reveal it. */
export function searchNotes(
  question: string,
  defaultLanguage: Language,
): { language: Language; notes: Note[] } {
  const otherLanguage: Language = defaultLanguage === 'en' ? 'es' : 'en';
  const searchIn = (language: Language): { language: Language; notes: Note[] } => ({
    language,
    notes: NOTE_INDEXES[language].findNotes(question),
  });

  const countDifference =
    countStopWords(question, defaultLanguage) - countStopWords(question, otherLanguage);
  if (countDifference < 0) return searchIn(otherLanguage);
  const result = searchIn(defaultLanguage);
  if (countDifference > 0 || result.notes.length > 0) return result;
  return { language: defaultLanguage, notes: searchIn(otherLanguage).notes };
}
