import type { Request } from 'express';
import { fileTypeFromBuffer } from 'file-type';
import { createHash } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { HttpError } from '../../http/errors';
import { readFileField } from './multipart';

const ACCEPTED_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/apng',
  'image/gif',
  'image/webp',
  'image/heic',
  'image/heif',
  'image/avif',
  'image/tiff',
  'image/bmp',
];

export interface Upload {
  content: FileHandle;
  sha256: string;
  mime: string;
  sizeBytes: number;
}

async function writeAndHash(source: Readable, destination: FileHandle): Promise<string> {
  const hash = createHash('sha256');
  // Destroying `source` on a write error would report a disk failure as a malformed request.
  for await (const chunk of source.iterator({ destroyOnReturn: false })) {
    hash.update(chunk);
    await destination.appendFile(chunk);
  }
  return hash.digest('hex');
}

async function detectMime(content: FileHandle): Promise<string> {
  const { buffer, bytesRead } = await content.read({ position: 0 });
  const fileType = await fileTypeFromBuffer(buffer.subarray(0, bytesRead));
  if (!fileType || !ACCEPTED_MIME_TYPES.includes(fileType.mime))
    throw new HttpError(415, 'unsupported_file_type', 'The content is neither a PDF nor an image');
  return fileType.mime;
}

/** Streams the request's file into `content`. The name and type that the client declares are ignored. */
export async function receiveUpload(request: Request, content: FileHandle): Promise<Upload> {
  const sha256 = await readFileField(request, source => writeAndHash(source, content));
  const [{ size: sizeBytes }, mime] = await Promise.all([content.stat(), detectMime(content)]);
  return { content, sha256, sizeBytes, mime };
}
