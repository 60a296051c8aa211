import { expect } from '@playwright/test';
import type { Locator } from '@playwright/test';
import { formatCoordinates } from '@vencejo/core';
import type { EntityFields, LonLat } from '@vencejo/core';
import { pullAllRecords } from '../../server/test/support/syncRequests';
import type { TestAccount } from '../../server/test/support/testServer';
import type { AppDriver } from './AppDriver';
import { openFlightFromLogbook } from './flights';

type Offset = [x: number, y: number];

/** A point of the map that no control covers, with 100 pixels free on each side. */
const MAP_ORIGIN = { x: 190, y: 360 };

export const SQUARE_OFFSETS: Offset[] = [
  [-60, -60],
  [60, -60],
  [60, 60],
  [-60, 60],
];

export async function pullFlights(account: TestAccount) {
  const records = await pullAllRecords(account);
  return records
    .filter(record => record.entity === 'flight')
    .map(record => record.fields as EntityFields<'flight'>);
}

export async function waitForOnlyFlight(account: TestAccount) {
  await expect.poll(() => pullFlights(account)).toHaveLength(1);
  return (await pullFlights(account))[0]!;
}

/** Operates the flight planner and its map. */
export class PlannerDriver {
  readonly map;
  readonly banner;
  readonly dialog;

  constructor(private readonly app: AppDriver) {
    this.map = app.page.getByTestId('map').contentFrame();
    this.banner = app.page.getByTestId('planner').getByTestId('verdict-banner');
    this.dialog = app.page.getByRole('dialog');
  }

  /** Opens the planner from Home, with the device at `position`. */
  async openAt(position: LonLat) {
    await this.app.setDeviceState({ coordinates: position });
    await this.open();
    await expect(this.getHandles('radius')).toBeVisible();
    await this.waitForCheck();
  }

  open() {
    return this.app.getButton(this.app.t('home.newFlight')).click();
  }

  async openFlight(title?: string) {
    await openFlightFromLogbook(this.app, title);
    await this.app.getButton(new RegExp(this.app.t('flights.editArea'))).click();
    await this.waitForCheck();
  }

  async setHeight(heightM: number) {
    await this.getValueButton(this.app.t('planner.height.label')).click();
    await this.app
      .getField(this.app.t('planner.height.field', { unit: 'm' }))
      .fill(String(heightM));
    await this.confirmDialog();
  }

  waitForCheck() {
    return expect(this.banner.locator('[aria-busy="false"]')).toBeVisible();
  }

  getHandles(kind: 'center' | 'radius' | 'vertex' | 'midpoint') {
    return this.map.locator(`.handle.${kind}`);
  }

  /** A button that shows a value, such as the height. Its name is `label: value`. */
  getValueButton(label: string) {
    return this.app.getButton(new RegExp(`^${label}: `));
  }

  async tapMap([x, y]: Offset, options?: { button: 'right' }) {
    await this.app.waitUntilTappable();
    await this.app.page.mouse.click(MAP_ORIGIN.x + x, MAP_ORIGIN.y + y, options);
  }

  async dragBy(target: Locator, [x, y]: Offset) {
    const { mouse } = this.app.page;
    await target.hover();
    const box = (await target.boundingBox())!;
    await mouse.down();
    await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 25 });
    await mouse.up();
  }

  selectTool(tool: 'circle' | 'polygon' | 'zones') {
    return this.app.page.getByRole('radio', { name: this.app.t(`planner.tools.${tool}`) }).click();
  }

  async drawPolygon(offsets: Offset[]) {
    await this.selectTool('polygon');
    await expect(this.getHandles('center')).toHaveCount(0);
    for (const [index, offset] of offsets.entries()) {
      await this.tapMap(offset);
      await expect(this.getHandles('vertex')).toHaveCount(index + 1);
    }
  }

  async search(text: string) {
    await this.app.getButton(this.app.t('planner.search.title')).click();
    await this.app.getField(this.app.t('planner.search.field')).fill(text);
  }

  async goToCoordinates(position: LonLat) {
    await this.search(formatCoordinates(position));
    await this.app.getButton(formatCoordinates(position)).click();
  }

  async importFile(name: string, content: string | Uint8Array) {
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.app.getButton(this.app.t('planner.import.action')).click();
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    await (await fileChooser).setFiles(file);
  }

  confirmDialog() {
    return this.dialog
      .last()
      .getByRole('button', { name: this.app.t('common.done') })
      .click();
  }

  /** Saves the account's first flight and returns it as the server stores it. */
  async saveFlight(account: TestAccount) {
    await this.app.getButton(this.app.t('common.save')).click();
    return waitForOnlyFlight(account);
  }
}
