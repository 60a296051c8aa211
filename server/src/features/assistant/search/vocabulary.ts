import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import { stopwords as englishStopWords } from '@orama/stopwords/english';
import { stopwords as spanishStopWords } from '@orama/stopwords/spanish';
import type { Language } from '@vencejo/core';
import { toSearchKey } from '../../places/searchKeys';

export interface Vocabulary {
  stemWord(word: string): string;
  /** Removed before phrases are matched, so that "after my flight" equals "after the flight". */
  determiners: ReadonlySet<string>;
  /** Meaningful only inside a keyword phrase. */
  stopWords: ReadonlySet<string>;
  /** Show that a question is about flying drones, but not which note answers it. */
  domainWords: readonly string[];
}

/** Lower-case words without accents. A unit is split from its number: "120m" gives "120", "m". */
export function splitWords(text: string): string[] {
  return toSearchKey(text)
    .split(/ |(?<=\d)(?=[a-z])|(?<=[a-z]{2})(?=\d)/)
    .filter(Boolean);
}

/** Show that a question is about flying drones, in either language, and are searched for too. */
export const JARGON = splitWords(
  'a1 a2 a3 c0 c1 c2 c3 c4 c5 c6 aesa enaire cecaf notam kp ctr atc atz tma agl amsl zepa sts fpv vlos bvlos mtom',
);

const DRONE_NAMES = 'uas dji mavic mini neo avata';

/** `exceptions` keep their form, because their stems collide with unrelated words ("caso", "casa"). */
function createStemmer(
  stemWord: Vocabulary['stemWord'],
  exceptions: string,
): Vocabulary['stemWord'] {
  const unstemmedWords = new Set(splitWords(exceptions));
  return word => (unstemmedWords.has(word) ? `${word}=` : stemWord(word));
}

/** The stemmer recognises -ción only with its accent. "Al" and "del" lose their article. */
function stemSpanishWord(word: string): string {
  return stemSpanish(word.replace(/cion$/, 'ción').replace(/^(a|de)l$/, '$1'));
}

export const VOCABULARIES: Record<Language, Vocabulary> = {
  en: {
    stemWord: createStemmer(
      stemEnglish,
      'training operation operations operate specifically landed evening lights planes',
    ),
    determiners: new Set(splitWords('a an the my your our this that')),
    stopWords: new Set([
      ...englishStopWords.flatMap(splitWords),
      ...splitWords(
        'hi hello please thanks tell explain know want need get mean just really ok okay anything problem',
      ),
      ...splitWords('allowed legal mandatory next near close today tonight tomorrow weekend'),
    ]),
    domainWords: splitWords(
      `${DRONE_NAMES} drone uav quad quadcopter hover launch metre meter fly flies flew flown flight overfly pilot airspace zone`,
    ),
  },
  es: {
    stemWord: createStemmer(stemSpanishWord, 'caso casos sub marca capaz puerta plazo partir'),
    determiners: new Set(splitWords('el la los las un una unos unas mi mis tu tus su sus este')),
    stopWords: new Set([
      ...spanishStopWords.flatMap(splitWords),
      ...splitWords(
        'hola favor gracias dime explica explícame quiero necesito falta debo significa pasa problema',
      ),
      ...splitWords('permitido legal obligatorio mañana finde'),
    ]),
    domainWords: splitWords(
      `${DRONE_NAMES} dron rpas metros volar vuelo sobrevolar despegar aterrizar piloto aéreo zona`,
    ),
  },
};
