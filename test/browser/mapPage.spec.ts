import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import { pathToFileURL } from 'node:url';
import { MAP_OUTPUT_DIRECTORY } from '../../mobile/map/build/buildMap';
import { pageMessageSchema } from '../../mobile/map/shared/messages';
import type { AppMessage, PageMessage } from '../../mobile/map/shared/messages';

const CENTER = { x: 195, y: 422 };
const SHOW_SITE: AppMessage = {
  type: 'moveCamera',
  camera: { bbox: [-2.75, 39.62, -2.75, 39.62], maxZoom: 16 },
};
const DRAW_CIRCLE: AppMessage = {
  type: 'setDrawing',
  drawing: { shape: 'circle', center: [-2.75, 39.62], radiusM: 100 },
  selectedIndex: null,
};

test.use({ hasTouch: true, isMobile: true });

/** Android's WebView dispatches on `document`, and iOS's on `window`. */
function sendMessage(page: Page, message: object, target: 'document' | 'window' = 'document') {
  return page.evaluate(
    ([data, name]) => globalThis[name].dispatchEvent(new MessageEvent('message', { data })),
    [JSON.stringify(message), target] as const,
  );
}

/** Loads the page from file://, as a phone does, and collects what it posts. */
async function openMapPage(page: Page) {
  const messages: PageMessage[] = [];
  await page.exposeFunction('recordMessage', (data: string) =>
    messages.push(pageMessageSchema.parse(JSON.parse(data))),
  );
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: data => recordMessage(data) }',
  );
  await page.goto(pathToFileURL(`${MAP_OUTPUT_DIRECTORY}/index.html`).href);
  await expect.poll(() => messages).toContainEqual({ type: 'ready' });
  await sendMessage(page, SHOW_SITE);
  return messages;
}

test('the page paints land from file:// without using the network', async ({ page }) => {
  const protocols = new Set<string>();
  page.on('request', request => protocols.add(new URL(request.url()).protocol));
  await openMapPage(page);

  const readFirstPixel = (tile: HTMLCanvasElement) => [
    ...tile.getContext('2d')!.getImageData(0, 0, 1, 1).data,
  ];
  const landColor = [0xf8, 0xf7, 0xf2, 0xff];
  await expect
    .poll(() => page.locator('.base-map .leaflet-tile-loaded').last().evaluate(readFirstPixel))
    .toEqual(landColor);
  expect([...protocols]).toEqual(['file:']);
});

for (const target of ['document', 'window'] as const) {
  test(`the page draws a valid message on ${target} and drops an invalid one`, async ({ page }) => {
    await openMapPage(page);
    await sendMessage(page, DRAW_CIRCLE, target);
    const drawing = { ...DRAW_CIRCLE.drawing, radiusM: '<b>200</b>' };
    await sendMessage(page, { ...DRAW_CIRCLE, drawing }, target);
    await expect(page.locator('.length')).toHaveText('100 m');
  });
}

test('a touch drag of a handle reports previews and then one final edit', async ({ page }) => {
  const messages = await openMapPage(page);
  await sendMessage(page, DRAW_CIRCLE);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [CENTER] });
  for (const offset of [30, 60, 90])
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ ...CENTER, y: CENTER.y + offset }],
    });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect
    .poll(() => messages.slice(-2))
    .toMatchObject([
      { edit: { kind: 'moveCircle' }, isFinal: false },
      { edit: { center: [expect.closeTo(-2.75, 4), expect.closeTo(39.6185, 4)] }, isFinal: true },
    ]);
});

test('a double tap zooms in and reports no press', async ({ page }) => {
  const messages = await openMapPage(page);
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(() => messages.at(-1)).toMatchObject({ viewport: { zoom: 17 } });
  expect(messages.map(message => message.type)).not.toContain('mapPressed');
});
