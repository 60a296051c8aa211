import { BYTES_PER_MB } from '@vencejo/core';
import type { FileRef } from '@vencejo/core';
import type { PhotoUris } from './documents/incidentReport';

/** The formats that both phones' web views draw. Android's has no HEIC decoder. */
const PRINTABLE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
/** Bounds the phone's memory use, and keeps the PDF small enough for e-mail. */
const MAX_TOTAL_PHOTO_BYTES = 15 * BYTES_PER_MB;

/** Skips the attachments that are not printable, cannot be read or exceed the size budget. */
export async function loadPhotoUris(
  attachments: readonly FileRef[],
  readBase64: (attachment: FileRef) => Promise<string>,
): Promise<PhotoUris> {
  const photoUris = new Map<string, string>();
  let remainingBytes = MAX_TOTAL_PHOTO_BYTES;
  for (const attachment of attachments) {
    const { id, mime, sizeBytes } = attachment;
    if (!PRINTABLE_MIME_TYPES.includes(mime) || sizeBytes > remainingBytes) continue;
    const base64 = await readBase64(attachment).catch(() => null);
    if (base64 === null) continue;
    photoUris.set(id, `data:${mime};base64,${base64}`);
    remainingBytes -= sizeBytes;
  }
  return photoUris;
}
