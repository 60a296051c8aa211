import { LANGUAGES } from '@vencejo/core';
import { describe, expect, test } from 'vitest';
import { containsClearance } from '../../src/features/assistant/clearance';
import { NOTES } from '../../src/features/assistant/notes';
import { searchNotes } from '../../src/features/assistant/search/searchNotes';

function findNoteIds(question: string) {
  return searchNotes(question, 'en').notes.map(note => note.id);
}

describe.each(LANGUAGES)('notes in %s', language => {
  test('each is found by its title', () => {
    const missedNotes = NOTES.filter(
      note => !searchNotes(note[language].title, language).notes.includes(note),
    );
    expect(missedNotes.map(note => note.id)).toEqual([]);
  });

  test('none clears the pilot to fly', () => {
    expect(NOTES.filter(note => containsClearance(note[language].text))).toEqual([]);
  });
});

test('every note cites a source', () => {
  expect(NOTES.filter(note => note.citations.length === 0)).toEqual([]);
});

test.each([
  ['an inflected word', '¿Cómo planifico un vuelo?', 'planning'],
  ['missing accents and capitals', 'CERCA DE UN AERODROMO', 'airfields'],
  ['a typo', 'do I need insurrance', 'insurance'],
  ['transposed letters', 'flying near an airprot', 'airfields'],
  ['an everyday synonym', '¿Qué carnet necesito?', 'training'],
  ['a unit attached to its number', 'Can I fly above 120m?', 'height'],
  ['a lone term in the other language', 'seguro', 'insurance'],
  ['a phrase that changes the sense of a word', '¿Es seguro volar así?', 'risk'],
  ['a word whose stem is ambiguous', '¿Qué hago en caso de accidente?', 'occurrences'],
])('a question with %s finds its note first', (_name, question, expectedId) => {
  expect(findNoteIds(question)[0]).toBe(expectedId);
});

test('a question on two topics finds both', () => {
  expect(findNoteIds('Can I fly near an airport at night?').sort()).toEqual(['airfields', 'night']);
});

test.each([
  'cheapest car insurance for young drivers',
  'Which drone should I buy?',
  '???',
  'constructor',
])('"%s" finds nothing', question => {
  expect(findNoteIds(question)).toEqual([]);
});
