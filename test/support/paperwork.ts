import { expect } from '@playwright/test';
import type { Entity } from '@vencejo/core';
import { readFile } from 'node:fs/promises';
import { extractText, getDocumentProxy } from 'unpdf';
import { pullAllRecords } from '../../server/test/support/syncRequests';
import type { TestAccount } from '../../server/test/support/testServer';
import type { AppDriver } from './AppDriver';

export const MARKUP_LIKE_TITLE = 'Cádiz; "nave" <b>2</b>';
const PDF_TIMEOUT_MS = 60_000;

export async function openFromMore(app: AppDriver, screen: 'Permits' | 'Incidents' | 'Reports') {
  await app.getTab('More').click();
  await app.getButton(app.t(`settings.more.${screen}`)).click();
}

export function getChoice(app: AppDriver, name: string) {
  return app.page.getByRole('radio', { name });
}

export async function listServerFields(account: TestAccount, entity: Entity) {
  const records = await pullAllRecords(account);
  return records.filter(record => record.entity === entity).map(record => record.fields);
}

/** Reads the PDF that the app handed to `target`, and dismisses it. Whitespace is collapsed. */
export async function readSharedPdf(
  app: AppDriver,
  target: 'Share sheet' | 'Mail composer' | 'WhatsApp' = 'Share sheet',
) {
  const dialog = app.page.getByRole('dialog', { name: target });
  await expect(dialog).toBeVisible({ timeout: PDF_TIMEOUT_MS });
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    dialog.getByRole('link').click(),
  ]);
  if (process.env.SCREENSHOTS_DIR)
    await download.saveAs(`${process.env.SCREENSHOTS_DIR}/${download.suggestedFilename()}`);
  const content = await readFile(await download.path());
  const pdf = await getDocumentProxy(new Uint8Array(content));
  await dialog.getByRole('button').click();
  const pages = (await extractText(pdf)).text.map(page => page.replace(/\s+/g, ' '));
  return { content, pdf, pages, text: pages.join(' ') };
}

export async function createReport(app: AppDriver) {
  await app.getButton(app.t('reports.create')).click();
  return readSharedPdf(app);
}
