import type { Place } from '@vencejo/core';
import { distance as countEdits } from 'fastest-levenshtein';
import type { GazetteerEntry } from './gazetteer';
import { toSearchKey } from './searchKeys';

export interface PlaceMatches {
  places: Place[];
  /** Whether the query is a name, or the start of one. */
  hasNameMatch: boolean;
}

export type PlaceIndex = (query: string) => PlaceMatches;

interface IndexedEntry extends Omit<GazetteerEntry, 'qualifiers'> {
  /** Each word is preceded by a space, so that `includes` can test for the start of a word. */
  nameWords: string;
  qualifierWords: string;
}

const MAX_MATCH_COUNT = 10;
const BUCKET_PREFIX_LENGTH = 2;
/** One edit turns a shorter query into too many unrelated names. */
const MIN_FUZZY_QUERY_LENGTH = 5;

/** Articles and prepositions, which people omit, reorder or write in another official language. */
const STOP_WORDS = new Set(
  'a as d da de del dels do el els es i l la las les los o os sa y'.split(' '),
);

function listSignificantWords(key: string): string[] {
  const words = key.split(' ');
  const significantWords = words.filter(word => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Groups entries by the first letters of each word of their names, most populous first. */
function buildBuckets(entries: GazetteerEntry[]): Map<string, IndexedEntry[]> {
  const buckets = new Map<string, IndexedEntry[]>();
  for (const entry of entries.toSorted((first, second) => second.population - first.population)) {
    const words = [...new Set(entry.keys.flatMap(key => key.split(' ')))];
    // Not a spread, which gives the entries different hidden classes and slows every search.
    const indexedEntry = {
      place: entry.place,
      keys: entry.keys,
      population: entry.population,
      nameWords: ` ${words.join(' ')}`,
      qualifierWords: ` ${toSearchKey(entry.qualifiers)}`,
    };
    for (const prefix of new Set(words.map(word => word.slice(0, BUCKET_PREFIX_LENGTH)))) {
      const bucket = buckets.get(prefix) ?? [];
      bucket.push(indexedEntry);
      buckets.set(prefix, bucket);
    }
  }
  return buckets;
}

/** Each of `wordStarts` is a query word preceded by a space. */
function matchesEveryWord(
  { nameWords, qualifierWords }: IndexedEntry,
  wordStarts: string[],
): boolean {
  let hasNameWord = false;
  for (const wordStart of wordStarts) {
    if (nameWords.includes(wordStart)) hasNameWord = true;
    else if (!qualifierWords.includes(wordStart)) return false;
  }
  return hasNameWord;
}

function matchesWithOneEdit({ keys }: IndexedEntry, queryKey: string): boolean {
  return (
    queryKey.length >= MIN_FUZZY_QUERY_LENGTH && keys.some(key => countEdits(key, queryKey) === 1)
  );
}

/** Ranks whole names first, then starts of names, then words in any order; each by population. */
export function createPlaceIndex(entries: GazetteerEntry[]): PlaceIndex {
  const buckets = buildBuckets(entries);
  return query => {
    const queryKey = toSearchKey(query);
    const words = listSignificantWords(queryKey);
    const prefixes = new Set(words.map(word => word.slice(0, BUCKET_PREFIX_LENGTH)));
    const findEntries = (predicate: (entry: IndexedEntry) => boolean): IndexedEntry[] =>
      [...prefixes]
        .flatMap(prefix => buckets.get(prefix)?.filter(predicate) ?? [])
        .sort((first, second) => second.population - first.population);
    const wordStarts = words.map(word => ` ${word}`);
    const wordMatches = findEntries(entry => matchesEveryWord(entry, wordStarts));
    const prefixMatches = wordMatches.filter(({ keys }) =>
      keys.some(key => key.startsWith(queryKey)),
    );
    const exactMatches = prefixMatches.filter(({ keys }) => keys.includes(queryKey));
    // A small village's exact name must not hide a large town that is spelt almost the same.
    const maxPopulation = wordMatches[0]?.population ?? -1;
    const fuzzyMatches = findEntries(
      entry => entry.population > maxPopulation && matchesWithOneEdit(entry, queryKey),
    );
    const matches = [
      ...new Set([...exactMatches, ...prefixMatches, ...wordMatches, ...fuzzyMatches]),
    ];
    return {
      places: matches.slice(0, MAX_MATCH_COUNT).map(({ place }) => place),
      hasNameMatch: prefixMatches.length > 0,
    };
  };
}
