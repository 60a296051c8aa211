import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import type { Language, PlanId } from '@vencejo/core';
import moment from 'moment';
import type { DeviceState } from '../../dev/browser/deviceState';
import { getAppUrl } from '../../dev/protocol';
import { createSignInLink } from '../../dev/server/controlApp';
import { i18n } from '../../mobile/src/i18n/i18n';
import type { TabParams } from '../../mobile/src/navigation/types';
import { grantPlan } from '../../server/src/features/billing/grantPlan';
import { buildEdit, postChanges } from '../../server/test/support/syncRequests';
import type { TestServer } from '../../server/test/support/testServer';

export const PILOT_PROFILE = {
  name: 'Ana Ruiz',
  operatorRegNo: 'ESP87astrdge12k8',
  phone: '+34 600 123 456',
};

/** Operates the app and the simulated phone in one language. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    readonly server: TestServer,
    readonly language: Language,
  ) {
    this.t = i18n.getFixedT(language);
  }

  /** Creates an account on the server that has completed profile setup. */
  async createPilot({ plan, name = PILOT_PROFILE.name }: { plan?: PlanId; name?: string } = {}) {
    const account = await this.server.createAccount({ language: this.language });
    await postChanges(
      account,
      buildEdit('profile', account.user.id, { ...PILOT_PROFILE, name }, { name: '' }),
    ).expect(200);
    // Unlike a direct update, `grantPlan` also creates a Business owner's team.
    if (plan) account.user = await grantPlan(this.server.db, account.user.email, plan, new Date());
    return account;
  }

  /** Launches the app from a sign-in link and waits for the first pull and the tabs. */
  async signIn(account: { user: { email: string } }) {
    if (this.page.url().startsWith('http')) await this.setDeviceState({ token: null });
    const link = await createSignInLink(this.server, account.user.email);
    await Promise.all([this.page.waitForResponse(/\/api\/sync/), this.page.goto(getAppUrl(link))]);
    await expect(this.getTab('Home')).toBeVisible();
  }

  /** Starts the app afresh with its stored data. */
  async launch() {
    await this.page.goto(getAppUrl());
  }

  setDeviceState(patch: Partial<DeviceState>) {
    return this.page.evaluate(state => window.vencejoDevice.updateDeviceState(state), patch);
  }

  getDeviceState() {
    return this.page.evaluate(() => window.vencejoDevice.getDeviceState());
  }

  getTab(name: keyof TabParams) {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`), exact: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the screens and tabs that are mounted behind the current one. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** Opens the date field named `label` and chooses `date`, which is `YYYY-MM-DD`. */
  async pickDate(label: string, date: string) {
    const day = moment(date).locale(this.language);
    const sheet = this.page.getByRole('dialog', { name: label, exact: true });
    const getCell = (pattern: string) =>
      sheet.getByRole('radio', { name: day.format(pattern), exact: true });
    await this.page
      .getByRole('button', { name: `${label}:` })
      .last()
      .click();
    await sheet.getByRole('button', { name: /\d{4}/ }).click();
    const shownYear = await sheet.getByRole('button', { expanded: true }).textContent();
    const yearCount = day.year() - Number(shownYear);
    const stepLabel = this.t(`common.calendar.year.${yearCount < 0 ? 'previous' : 'next'}`);
    for (let step = 0; step < Math.abs(yearCount); step++) await this.getButton(stepLabel).click();
    await getCell(this.t('common.calendar.month.pattern')).click();
    await getCell(this.t('common.calendar.dayPattern')).click();
  }

  /** Needed only before raw mouse input: a locator's click waits by itself. */
  async waitUntilTappable() {
    await this.page.waitForFunction(
      () => !document.querySelector('[data-testid=double-tap-guard]'),
    );
  }

  /** Saves a screenshot when `SCREENSHOTS_DIR` is set. */
  async saveScreenshot(name: string) {
    if (!process.env.SCREENSHOTS_DIR) return;
    const { width } = this.page.viewportSize()!;
    await this.page.waitForTimeout(400);
    await this.page.screenshot({
      path: `${process.env.SCREENSHOTS_DIR}/${name}.${this.language}.${width}.png`,
    });
  }
}
