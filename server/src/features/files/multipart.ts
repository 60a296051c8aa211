import { MAX_FILE_BYTES } from '@vencejo/core';
import busboy from 'busboy';
import type { Busboy } from 'busboy';
import type { Request } from 'express';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { HttpError } from '../../http/errors';

const DISCARD_TIMEOUT_MS = 3000;
/** Lets the body keep arriving during a disk write, and makes the writes few and large. */
const FILE_BUFFER_BYTES = 2 ** 20;

function createMalformedError(): HttpError {
  return new HttpError(
    400,
    'invalid_request',
    'Expected a complete multipart/form-data body with one file, in the field "file"',
  );
}

function createTooLargeError(): HttpError {
  return new HttpError(413, 'file_too_large', `A file may have at most ${MAX_FILE_BYTES} bytes`, {
    max: MAX_FILE_BYTES,
  });
}

function createParser({ headers }: Request): Busboy {
  try {
    // busboy reports a file that reaches `fileSize`, so the limit is the first size refused.
    return busboy({
      headers,
      fileHwm: FILE_BUFFER_BYTES,
      limits: { files: 1, fields: 0, fileSize: MAX_FILE_BYTES + 1 },
    });
  } catch {
    throw createMalformedError();
  }
}

function parseBody<Result>(
  request: Request,
  consumeFile: (content: Readable) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const parser = createParser(request);
    const rejectAsMalformed = (): void => reject(createMalformedError());
    let result: Promise<Result> | undefined;

    parser.on('file', (fieldName, content) => {
      content.on('error', rejectAsMalformed);
      content.on('limit', () => reject(createTooLargeError()));
      if (fieldName !== 'file') return rejectAsMalformed();
      result = consumeFile(content);
      result.catch(reject);
    });
    parser.on('filesLimit', rejectAsMalformed);
    parser.on('error', rejectAsMalformed);
    parser.on('close', () => (result ? resolve(result) : rejectAsMalformed()));
    finished(request).catch(rejectAsMalformed);
    request.pipe(parser);
  });
}

/** A client that is still sending when the response arrives may see only a connection reset. */
async function discardBody(request: Request): Promise<void> {
  request.unpipe().resume();
  await Promise.allSettled([
    finished(request, { signal: AbortSignal.timeout(DISCARD_TIMEOUT_MS) }),
  ]);
}

/** Streams the multipart field `file` to `consumeFile`, and resolves once the body is complete. */
export async function readFileField<Result>(
  request: Request,
  consumeFile: (content: Readable) => Promise<Result>,
): Promise<Result> {
  try {
    return await parseBody(request, consumeFile);
  } catch (error) {
    await discardBody(request);
    throw error;
  }
}
