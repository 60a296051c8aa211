import { listAttributions } from '@vencejo/core';
import type { AssistantAnswer, FlightCheck, Language } from '@vencejo/core';
import { describeFlightCheck } from './flightCheck/describeFlightCheck';
import { MESSAGES } from './messages';
import type { Note } from './notes';
import { FORECAST_CITATION, KP_CITATION } from './notes/weather';

/** Everything that an answer may draw on. */
export interface AnswerMaterial {
  language: Language;
  notes: Note[];
  flightCheck: FlightCheck | null;
}

function listSources({ language, notes, flightCheck }: AnswerMaterial): string[] {
  const citations = notes.flatMap(note => note.citations);
  if (flightCheck?.weather?.updatedAt) citations.push(FORECAST_CITATION, KP_CITATION);
  const attributions = listAttributions(flightCheck?.airspace.layers ?? {});
  return [...new Set([...citations.map(citation => citation[language]), ...attributions])];
}

function selectPassages(
  { language, notes, flightCheck }: AnswerMaterial,
  modelText: string | undefined,
): Pick<AssistantAnswer, 'origin' | 'passages'> {
  if (modelText) return { origin: 'model', passages: [{ title: null, text: modelText }] };
  if (notes.length > 0) {
    const passages = notes.map(note => ({
      title: note[language].title,
      text: note[language].text,
    }));
    return { origin: 'notes', passages };
  }
  const text = MESSAGES[language][flightCheck ? 'onlyFlightCheck' : 'noAnswer'];
  return { origin: 'none', passages: [{ title: null, text }] };
}

/** `modelText` replaces the notes' text only. The verdicts, sources and disclaimer are always ours. */
export function composeAnswer(material: AnswerMaterial, modelText?: string): AssistantAnswer {
  const { language, flightCheck } = material;
  const messages = MESSAGES[language];
  const { origin, passages } = selectPassages(material, modelText);
  const sources = listSources(material);
  const paragraphs = [
    flightCheck && describeFlightCheck(flightCheck, language),
    ...passages.map(({ title, text }) => (title ? `${title}\n${text}` : text)),
    sources.length > 0 && `${messages.sources}: ${sources.join(' · ')}`,
    messages.origins[origin],
    messages.disclaimer,
  ];
  return { text: paragraphs.filter(Boolean).join('\n\n'), origin, passages, sources, flightCheck };
}
