import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { REPOSITORY_DIRECTORY } from './toolchain';

export interface BundledSource {
  /** Relative to the repository, with forward slashes. */
  path: string;
  content: string;
}

const DEVELOPMENT_PATH_PATTERN = /^(dev|bench)\/|(^|\/)test\//;
const UNSUPPORTED_API_PATTERN =
  /\bstructuredClone\(|new TextDecoder\b|\.toSorted\(|\b(?:Object|Map)\.groupBy\(|\bArray\.fromAsync\(|new Intl\.(?!Collator|NumberFormat|DateTimeFormat)\w+/g;

/** Uses in libraries that have a fallback or that the app never reaches, by path prefix. */
const ALLOWED_API_USES: Record<string, string[]> = {
  // Only for byte input; the app passes strings.
  'fast-xml-parser/': ['new TextDecoder'],
  // Falls back to its own decoder.
  'fflate/': ['new TextDecoder'],
  // Plurals fall back to one/other, and no string uses the list or relative time formats.
  'i18next/': [
    'new Intl.PluralRules',
    'new Intl.Locale',
    'new Intl.ListFormat',
    'new Intl.RelativeTimeFormat',
  ],
  // Imports its own implementation.
  'react-native/src/private/webapis/': ['structuredClone('],
  // Runs only in browsers.
  'react-native-reanimated/src/layoutReanimation/web/': ['structuredClone('],
};

const sourceMapSchema = z.object({
  sources: z.array(z.string()).min(1),
  sourcesContent: z.array(z.string().nullable()),
});

export function readSources(sourceMapPath: string): BundledSource[] {
  const sourceMap = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sourceMap.sources.map((source, index) => ({
    path: path
      .relative(REPOSITORY_DIRECTORY, path.resolve(path.dirname(sourceMapPath), source))
      .replaceAll(path.sep, '/'),
    content: sourceMap.sourcesContent[index] ?? '',
  }));
}

/** Lists the sources from this repository's dev/, bench/ and test/ directories. */
export function findDevelopmentSources(sources: BundledSource[]): string[] {
  return sources
    .map(source => source.path)
    .filter(sourcePath => !sourcePath.includes('node_modules/'))
    .filter(sourcePath => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
}

function isAllowedUse(sourcePath: string, api: string): boolean {
  return Object.entries(ALLOWED_API_USES).some(
    ([prefix, apis]) => sourcePath.includes(`node_modules/${prefix}`) && apis.includes(api),
  );
}

/** Lists uses of APIs that Hermes lacks. ESLint finds the app's own, but not its libraries'. */
export function findUnsupportedApiUses(sources: BundledSource[]): string[] {
  return sources.flatMap(source =>
    [...new Set(source.content.match(UNSUPPORTED_API_PATTERN))]
      .filter(api => !isAllowedUse(source.path, api))
      .map(api => `${source.path}: ${api}`),
  );
}
