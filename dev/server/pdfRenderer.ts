import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

/** Prints `html` as the phones' web views do. */
export async function renderPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ ...getChromiumLaunchOptions(), handleSIGINT: false });
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}
