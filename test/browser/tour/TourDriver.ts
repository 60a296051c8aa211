import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { ProviderSwitches } from '../../../dev/providers/switches';
import { seedAccount } from '../../../dev/seed';
import { SAMPLE_ACCOUNTS } from '../../../dev/seed/accounts';
import { SAMPLE_HISTORIES } from '../../../dev/seed/sampleData';
import { common } from '../../../mobile/src/i18n/en/common';
import type { settings } from '../../../mobile/src/i18n/en/settings';
import type { RootStackParams, TabParams } from '../../../mobile/src/navigation/types';
import { sizes } from '../../../mobile/src/theme/tokens';
import type { AppDriver } from '../../support/AppDriver';
import {
  buildLargeTextCss,
  findClippedText,
  findSmallTargets,
  findUnreachableControls,
} from './pageChecks';

export type RouteName = Exclude<keyof RootStackParams, 'Tabs'> | keyof TabParams;
type ExtraCheck = 'axe' | 'largeText' | 'keyboard';

/** The largest text size setting on iOS. Android's is 2. */
const LARGEST_FONT_SCALE = 3.571;
const KEYBOARD_HEIGHT = 290;
const LAYOUT_TIMEOUT_MS = 3000;
const FIELD_SELECTOR = 'textarea, input:not([role=switch])';
/** A switch is left out because its whole row toggles it. */
const CONTROL_SELECTOR = `${FIELD_SELECTOR}, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]`;
/** A translation key, an uninterpolated value, an error code or a stringified non-value. */
const RAW_TEXT_PATTERN =
  /^[a-z]+(\.[\w-]+)*\.(?!es$|com$|org$|test$)[\w-]+$|\{\{|\b[a-z]+(_[a-z]+)+\b|\b(undefined|null|NaN|Infinity|Invalid date)\b|\[object /;

function isTabName(route: RouteName): route is keyof TabParams {
  return route in common.tabs;
}

/** Moves through the app and collects the layout and accessibility problems of each stop. */
export class TourDriver {
  readonly problems: string[] = [];
  readonly visitedRoutes = new Set<RouteName>();

  constructor(
    readonly app: AppDriver,
    readonly switches: ProviderSwitches,
    private readonly extraChecks: readonly ExtraCheck[],
  ) {}

  /** A sample account in the tour's language, with an address that no other test uses. */
  buildSampleAccount(key: keyof typeof SAMPLE_ACCOUNTS) {
    const email = `${randomUUID().slice(0, 8)}@example.test`;
    return { ...SAMPLE_ACCOUNTS[key], email, language: this.app.language };
  }

  async signInWithHistory(key: 'free' | 'pro') {
    const { context, url } = this.app.server;
    const account = this.buildSampleAccount(key);
    await this.app.signIn(await seedAccount(context, url, account, SAMPLE_HISTORIES[key]));
  }

  /** Presses the last button whose name contains `name`, which is a dialog's when one is open. */
  pressButton(name: string | RegExp) {
    return this.app.page.getByRole('button', { name }).last().click();
  }

  goBack() {
    return this.app.getButton(this.app.t('common.back')).click();
  }

  async openFromMore(route: keyof typeof settings.more) {
    await this.app.getTab('More').click();
    await this.app.getButton(this.app.t(`settings.more.${route}`)).click();
  }

  /** Waits for `route` and for `marker`, a text or element that only `state` shows, then checks. */
  async checkStop(route: RouteName, state: string, marker?: string | Locator) {
    const { app } = this;
    // React Navigation titles the document with the focused route's title or name.
    await expect(app.page).toHaveTitle(isTabName(route) ? app.t(`common.tabs.${route}`) : route);
    if (marker)
      await expect(
        (typeof marker === 'string' ? app.getText(marker) : marker).first(),
      ).toBeVisible();
    this.visitedRoutes.add(route);

    const stopName = `${route}-${state}`;
    await app.saveScreenshot(`tour-${stopName}`);
    await this.checkLayout(stopName);
    if (this.extraChecks.includes('axe')) await this.checkAccessibility(stopName);
    if (this.extraChecks.includes('largeText')) await this.checkLargeText(`${stopName}-largeText`);
    if (this.extraChecks.includes('keyboard')) await this.checkKeyboard(`${stopName}-keyboard`);
  }

  /** Opens a sheet with the button named `buttonName`, checks it and closes it. */
  async checkSheet(route: RouteName, state: string, buttonName: string | RegExp) {
    const sheet = this.app.page.getByRole('dialog');
    await this.pressButton(buttonName);
    await this.checkStop(route, state, sheet);
    await this.closeSheet();
  }

  async closeSheet() {
    const sheet = this.app.page.getByRole('dialog');
    await sheet.getByRole('button', { name: this.app.t('common.close'), exact: true }).click();
    await expect(sheet).toHaveCount(0);
  }

  private addProblems(stopName: string, problems: string[]) {
    this.problems.push(...[...new Set(problems)].map(problem => `${stopName}: ${problem}`));
  }

  /** The visible matches of `selector` in the open sheet, or else on the focused screen. */
  private locateInForeground(selector: string) {
    return this.app.page
      .locator('[aria-modal=true], body:not(:has([aria-modal=true]))')
      .locator(`:is(${selector}):not([aria-hidden=true] *)`)
      .filter({ visible: true });
  }

  private async findLayoutProblems() {
    // The browser lacks `adjustsFontSizeToFit`, so it truncates what a phone shrinks.
    const texts = this.locateInForeground('[dir]:not(input, textarea, [data-testid=fitted-text])');
    const [textContents, clippedTexts, smallTargets] = await Promise.all([
      texts.allTextContents(),
      texts.evaluateAll(findClippedText),
      this.locateInForeground(CONTROL_SELECTOR).evaluateAll(findSmallTargets, sizes.touchTarget),
    ]);
    const rawTexts = textContents.filter(text => RAW_TEXT_PATTERN.test(text));
    return [...rawTexts.map(text => `raw text: ${text}`), ...clippedTexts, ...smallTargets];
  }

  /** Labels and lists take a few frames to reposition, so only problems that persist count. */
  private async checkLayout(stopName: string) {
    const deadlineMs = Date.now() + LAYOUT_TIMEOUT_MS;
    let problems = await this.findLayoutProblems();
    while (problems.length > 0 && Date.now() < deadlineMs)
      problems = await this.findLayoutProblems();
    this.addProblems(stopName, problems);
  }

  private async checkAccessibility(stopName: string) {
    const { violations } = await new AxeBuilder({ page: this.app.page })
      .options({ iframes: false, resultTypes: ['violations'] })
      .withTags(['wcag2a', 'wcag2aa'])
      // Concerns scrolling with a desktop keyboard.
      .disableRules('scrollable-region-focusable')
      .setLegacyMode()
      .analyze();
    this.addProblems(
      stopName,
      violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      ),
    );
  }

  private async checkReachability(stopName: string) {
    const controls = this.locateInForeground(CONTROL_SELECTOR);
    this.addProblems(
      stopName,
      await controls.evaluateAll(findUnreachableControls, sizes.touchTarget),
    );
  }

  private async checkLargeText(stopName: string) {
    const texts = this.app.page.locator('body [dir], body [dir] span');
    const content = await texts.evaluateAll(buildLargeTextCss, LARGEST_FONT_SCALE);
    const style = await this.app.page.addStyleTag({ content });
    await this.app.saveScreenshot(`tour-${stopName}`);
    await this.checkLayout(stopName);
    await this.checkReachability(stopName);
    await style.evaluate((element: Element) => element.remove());
  }

  /** A shorter viewport stands in for the keyboard, which the browser does not show. */
  private async checkKeyboard(stopName: string) {
    const { page } = this.app;
    const lastField = this.locateInForeground(FIELD_SELECTOR).last();
    if ((await lastField.count()) === 0) return;
    await lastField.focus();
    const viewport = page.viewportSize()!;
    await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
    await expect(lastField, `${stopName}: the focused field`).toBeInViewport({ ratio: 0.9 });
    await this.app.saveScreenshot(`tour-${stopName}`);
    await this.checkReachability(stopName);
    await lastField.blur();
    await page.setViewportSize(viewport);
  }
}
