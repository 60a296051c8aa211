import { LANGUAGES } from '@vencejo/core';
import { describe, expect, test } from 'vitest';
import { en } from '../../mobile/src/i18n/en';
import { es } from '../../mobile/src/i18n/es';
import { MESSAGES } from '../../server/src/features/assistant/messages';
import { searchNotes } from '../../server/src/features/assistant/search/searchNotes';

describe.each(LANGUAGES)('in %s', language => {
  const { airspace, assistant, briefing, common } = { en, es }[language];

  test('the server names verdicts, layers and topics as the app does', () => {
    const { verdicts, layers, topics, disclaimer } = MESSAGES[language];
    expect({ ...airspace, topics: briefing.topics, disclaimer: common.guidance }).toMatchObject({
      verdicts,
      layers,
      topics,
      disclaimer,
    });
  });

  test.each(Object.entries(assistant.suggestions))(
    'the suggested question finds only the note %s',
    (noteId, question) => {
      expect(searchNotes(question, language)).toMatchObject({ language, notes: [{ id: noteId }] });
    },
  );
});
