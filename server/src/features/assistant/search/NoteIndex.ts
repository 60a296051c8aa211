import type { Language } from '@vencejo/core';
import MiniSearch from 'minisearch';
import type { SearchResult } from 'minisearch';
import type { Note } from '../notes';
import { JARGON, splitWords, VOCABULARIES } from './vocabulary';
import type { Vocabulary } from './vocabulary';

const PHRASE_LENGTHS = [2, 3, 4];
const PHRASE_SEPARATOR = '_';
const FIELD_BOOSTS = { keywords: 4, title: 1, text: 0.5 };
/** Shorter words are too often one edit away from an unrelated word. */
const MIN_CORRECTABLE_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 10;
/** Without a domain word, at least this share of a question's words must occur in the notes. */
const MIN_KNOWN_WORD_SHARE = 0.5;
/** Without a keyword, a note's text must hold this share of a question's words. */
const MIN_TEXT_MATCH_SHARE = 0.65;
const MIN_RELATIVE_SCORE = 0.6;
const MAX_NOTE_COUNT = 2;

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

function listMatchedKeywords({ match, terms }: SearchResult): string[] {
  return terms.filter(term => match[term]?.includes('keywords'));
}

function isRelevantResult(result: SearchResult, topicStemCount: number): boolean {
  const minTermCount = Math.max(2, topicStemCount * MIN_TEXT_MATCH_SHARE);
  return listMatchedKeywords(result).length > 0 || result.terms.length >= minTermCount;
}

/** Whether `result` scores nearly as well as `best`, or matches a topic that `best` does not mention. */
function isComplementaryResult(result: SearchResult, best: SearchResult): boolean {
  const coveredStems = best.terms.flatMap(term => term.split(PHRASE_SEPARATOR));
  const hasOwnTopic = listMatchedKeywords(result).some(keyword =>
    keyword.split(PHRASE_SEPARATOR).every(stem => !coveredStems.includes(stem)),
  );
  return hasOwnTopic || result.score >= best.score * MIN_RELATIVE_SCORE;
}

/** BM25 over one language's notes. A keyword phrase is indexed as a single term. */
export class NoteIndex {
  private readonly vocabulary: Vocabulary;
  private readonly domainStems: Set<string>;
  private readonly jargonStems: Set<string>;
  private readonly knownStems: Set<string>;
  private readonly spellingIndex = new MiniSearch({ fields: ['id'] });
  private readonly noteIndex = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: terms => terms.split(' '),
  });

  constructor(
    private readonly notes: readonly Note[],
    language: Language,
  ) {
    this.vocabulary = VOCABULARIES[language];
    const { domainWords, stemWord } = this.vocabulary;
    const contents = notes.map(note => note[language]);
    const keywordWords = new Set([
      ...domainWords,
      ...contents.flatMap(({ keywords }) => splitWords(keywords)),
    ]);
    const proseWords = contents.flatMap(({ title, text }) => splitWords(`${title} ${text}`));
    this.domainStems = new Set(domainWords.map(stemWord));
    this.jargonStems = new Set(JARGON.map(stemWord));
    this.knownStems = new Set([...keywordWords, ...proseWords].map(stemWord));
    this.spellingIndex.addAll([...keywordWords].map(id => ({ id })));
    this.noteIndex.addAll(
      contents.map(({ title, text, keywords }, id) => ({
        id,
        title: this.listTopicStems(splitWords(title)).join(' '),
        text: this.listTopicStems(splitWords(text)).join(' '),
        keywords: [
          ...new Set(
            keywords
              .split(',')
              .map(keyword => this.listStems(splitWords(keyword)).join(PHRASE_SEPARATOR)),
          ),
        ].join(' '),
      })),
    );
  }

  /** The notes that answer `question`, best first. Empty if none does. */
  findNotes(question: string): Note[] {
    const words = splitWords(question).map(word => this.correctSpelling(word));
    if (!this.isOnTopic(words)) return [];
    const topicStems = new Set(this.listTopicStems(words));
    const terms = new Set([...topicStems, ...this.listPhrases(words)]);
    const [best, ...others] = this.noteIndex.search([...terms].join(' '), {
      boost: FIELD_BOOSTS,
      boostTerm: term => term.split(PHRASE_SEPARATOR).length,
      filter: result => isRelevantResult(result, topicStems.size),
    });
    if (!best) return [];
    const complements = others.filter(result => isComplementaryResult(result, best));
    return [best, ...complements]
      .slice(0, MAX_NOTE_COUNT)
      .flatMap(({ id }) => this.notes[Number(id)] ?? []);
  }

  private listStems(words: string[]): string[] {
    const { determiners, stemWord } = this.vocabulary;
    return words.filter(word => !determiners.has(word)).map(stemWord);
  }

  private listTopicStems(words: string[]): string[] {
    const contentWords = words.filter(word => !this.vocabulary.stopWords.has(word));
    return this.listStems(contentWords).filter(stem => !this.domainStems.has(stem));
  }

  private listPhrases(words: string[]): string[] {
    const stems = this.listStems(words);
    return PHRASE_LENGTHS.flatMap(length =>
      stems
        .slice(length - 1)
        .map((_stem, start) => stems.slice(start, start + length).join(PHRASE_SEPARATOR)),
    );
  }

  /** Replaces a word that occurs in no note with the nearest word among the keywords, if any. */
  private correctSpelling(word: string): string {
    const { stopWords, stemWord } = this.vocabulary;
    if (
      word.length < MIN_CORRECTABLE_LENGTH ||
      stopWords.has(word) ||
      this.knownStems.has(stemWord(word))
    )
      return word;
    const findCandidates = (editCount: number): string[] =>
      this.spellingIndex
        .search(word, { fuzzy: editCount })
        .map(({ id }) => String(id))
        .filter(candidate => candidate[0] === word[0]);
    // Levenshtein distance counts a transposition as two edits.
    const transposition = findCandidates(2).find(
      candidate => sortLetters(candidate) === sortLetters(word),
    );
    return (
      transposition ?? findCandidates(word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2)[0] ?? word
    );
  }

  private isOnTopic(words: string[]): boolean {
    if (
      this.listStems(words).some(stem => this.domainStems.has(stem) || this.jargonStems.has(stem))
    )
      return true;
    const stems = this.listTopicStems(words).filter(stem => !/^\d+$/.test(stem));
    const knownCount = stems.filter(stem => this.knownStems.has(stem)).length;
    return stems.length === 0 || knownCount >= stems.length * MIN_KNOWN_WORD_SHARE;
  }
}
