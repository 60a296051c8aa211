import type { Entity, EntityRecord, Profile } from '@vencejo/core';
import { ISO_DATE_FORMAT } from '@vencejo/core';
import type { Formatter } from '../../../i18n/format';
import { i18n } from '../../../i18n/i18n';
import { colors, SWIFT_PATH } from '../../../theme';
import { html } from './html';
import type { Content } from './html';
import { DOCUMENT_STYLES } from './styles';

export interface DocumentContext {
  store: { listRecords<E extends Entity>(entity: E): readonly EntityRecord<E>[] };
  /** The account that makes the document. */
  profile: Profile;
  formatter: Formatter;
  nowMs: number;
}

export interface PrintableDocument {
  title: string;
  /** Who made it, and when. */
  byline: string;
  fileName: string;
  html: string;
}

interface DocumentContent {
  /** What the document is, such as "Flight report". */
  kindName: string;
  /** The flight, pilot or drone that it is about. */
  subject: string;
  subtitle: string;
  body: Content;
}

export function createDocument(
  { profile, formatter, nowMs }: DocumentContext,
  { kindName, subject, subtitle, body }: DocumentContent,
): PrintableDocument {
  const title = `${kindName}: ${subject}`;
  const byline = i18n.t('reports.document.byline', {
    name: profile.name,
    date: formatter.formatDate(nowMs),
  });
  const page = html`<!doctype html>
    <html lang="${formatter.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        <header>
          <svg width="24" height="24" viewBox="0 0 64 64">
            <path d="${SWIFT_PATH}" fill="${colors.accent}" transform="rotate(40 32 32)" />
          </svg>
          <b>Vencejo</b>
          <small>${byline}</small>
        </header>
        <small>${i18n.t('reports.document.origin')} ${i18n.t('common.guidance')}</small>
        <div class="title">
          <b>${kindName}</b>
          <h1>${subject}</h1>
          <p>${subtitle}</p>
        </div>
        <main>${body}</main>
      </body>
    </html>`;
  // User text stays out of the file name, whose length and characters the file system limits.
  const fileName = `Vencejo ${kindName} ${formatter.formatInstant(nowMs, `${ISO_DATE_FORMAT} HHmm`)}.pdf`;
  return { title, byline, fileName: fileName.replaceAll(' ', '-'), html: page.source };
}
