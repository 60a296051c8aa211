import { JSONParser } from '@streamparser/json';
import { fileTypeFromFile } from 'file-type';
import StreamZip from 'node-stream-zip';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { assertGeographicReference, assertNoServiceError, isTruncated } from './document';
import type { Attributes, Dataset } from './types';

interface JsonStream {
  name: string;
  chunks: AsyncIterable<string | Buffer>;
}

const DOCUMENT_FIELDS = [
  'type',
  'error',
  'crs',
  'spatialReference',
  'exceededTransferLimit',
  'properties',
  'geometry',
];

/** Hidden entries, such as the resource forks that macOS adds, are skipped. */
const JSON_ENTRY_NAME = /(^|\/)[^./][^/]*\.(geo)?json$/i;

async function* openZipEntries(path: string): AsyncGenerator<JsonStream> {
  const archive = new StreamZip.async({ file: path });
  const entries = await archive.entries().catch((cause: Error) => {
    throw new Error(`${path} is not a readable zip archive: ${cause.message}`, { cause });
  });
  try {
    const names = Object.keys(entries).filter(name => JSON_ENTRY_NAME.test(name));
    if (names.length === 0) throw new Error(`${path} holds no .json or .geojson file`);
    for (const name of names) yield { name: `${path}:${name}`, chunks: await archive.stream(name) };
  } finally {
    await archive.close();
  }
}

async function* openFile(path: string): AsyncGenerator<JsonStream> {
  const extension = (await fileTypeFromFile(path))?.ext;
  if (extension === 'zip') return yield* openZipEntries(path);
  const bytes = createReadStream(path);
  // The reader gets the pipeline's errors. `compose` can lose one for a truncated file, and hang.
  const chunks = extension === 'gz' ? pipeline(bytes, createGunzip(), () => undefined) : bytes;
  yield { name: path, chunks };
}

/** Yields each element of `features` as it is parsed, and collects other members in `document`. */
async function* parseFeatures({ name, chunks }: JsonStream, document: Attributes): AsyncGenerator {
  const features: unknown[] = [];
  const parser = new JSONParser({
    paths: ['$.features.*', ...DOCUMENT_FIELDS.map(field => `$.${field}`)],
    keepStack: false,
  });
  parser.onValue = ({ key, value }) => {
    if (typeof key === 'string') document[key] = value;
    else features.push(value);
  };
  try {
    for await (const chunk of chunks) {
      parser.write(chunk);
      yield* features.splice(0);
    }
    if (!parser.isEnded) parser.end();
  } catch (cause) {
    throw new Error(`${name} is not complete, valid UTF-8 JSON (${String(cause)})`, { cause });
  }
  if (document.type === 'Feature') yield document;
}

async function* readFeatures(stream: JsonStream, document: Attributes): AsyncGenerator {
  let featureCount = 0;
  for await (const feature of parseFeatures(stream, document)) {
    featureCount++;
    yield feature;
  }
  assertNoServiceError(document, stream.name);
  assertGeographicReference(document, stream.name);
  if (featureCount === 0) throw new Error(`${stream.name} holds no Esri JSON or GeoJSON features`);
}

/** Streams plain, gzipped or zipped files. Each dataset must be consumed before the next. */
export async function* readDatasetFiles(paths: string[]): AsyncGenerator<Dataset> {
  let hasLastPage = false;
  for (const path of paths) {
    for await (const stream of openFile(path)) {
      const document: Attributes = {};
      yield { name: stream.name, features: readFeatures(stream, document) };
      hasLastPage ||= !isTruncated(document);
    }
  }
  if (!hasLastPage) {
    throw new Error('Every file has exceededTransferLimit set: add the remaining result pages');
  }
}
