import { buildFlightFields } from '../../core/test/support/records';
import { SAMPLE_SITES } from '../../dev/providers/enaire';
import { buildCreation, postChanges } from '../../server/test/support/syncRequests';
import type { TestAccount } from '../../server/test/support/testServer';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openFlightFromLogbook, signInWithFlight } from '../support/flights';

const QUESTION = 'Do I need insurance?';
const RESTRICTED_AREA = {
  type: 'Point' as const,
  coordinates: SAMPLE_SITES.restricted.position,
  radiusM: 100,
};

async function openAssistant(app: AppDriver) {
  await app.getTab('More').click();
  await app.getButton(app.t('settings.more.Assistant')).click();
}

async function sendQuestion(app: AppDriver, text: string) {
  await app.getField(app.t('assistant.field')).fill(text);
  await app.getButton(app.t('assistant.send')).click();
}

async function postQuestions(pilot: TestAccount, count: number) {
  for (let number = 1; number <= count; number++)
    await pilot.api
      .post('/assistant')
      .send({ text: `Is Kp ${number} high?` })
      .expect(200);
}

for (const language of ['en', 'es'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('a suggested question gets a cited answer that survives a restart', async ({
      app,
      page,
    }) => {
      await app.signIn(await app.createPilot());
      await openAssistant(app);
      await app.saveScreenshot('assistant-empty');
      await app.getButton(app.t('assistant.suggestions.urban')).click();
      const answer = page.getByTestId('answer');
      await expect(answer).toContainText('517/2024, art. 40');
      await expect(answer).toContainText(app.t('assistant.origins.notes'));
      await expect(answer).toContainText(app.t('common.guidance'));
      await app.saveScreenshot('assistant-answer');

      await app.launch();
      await openAssistant(app);
      await expect(answer).toContainText('517/2024, art. 40');
    });
  });
}

test("opened from a flight, the answer starts with that flight's verdicts", async ({
  app,
  page,
}) => {
  await signInWithFlight(app, { geometry: RESTRICTED_AREA });
  await openFlightFromLogbook(app);
  await app.getButton(app.t('flights.actions.menu')).click();
  await app.getButton(app.t('flights.actions.assistant')).click();
  await app.getButton(app.t('assistant.suggestions.risk')).click();
  const check = page.getByTestId('flight-check');
  await expect(check).toContainText(SAMPLE_SITES.restricted.identifier);
  await expect(check.getByText(app.t('airspace.verdicts.permission_needed'))).toBeInViewport();
  await app.saveScreenshot('assistant-flight');
});

test('the picker finds a flight by its title without accents', async ({ app, page }) => {
  const pilot = await app.createPilot();
  const titles = ['Ávila walls', ...Array.from({ length: 10 }, (_value, index) => `Roof ${index}`)];
  await postChanges(
    pilot,
    ...titles.map(title => buildCreation('flight', buildFlightFields({ title }))),
  );
  await app.signIn(pilot);
  await openAssistant(app);
  await app.getText(app.t('assistant.context.none')).click();
  await app.saveScreenshot('assistant-picker');
  await app.getField(app.t('assistant.context.search')).fill('avila');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Ávila walls' }).click();
  await sendQuestion(app, QUESTION);
  await expect(page.getByTestId('flight-check')).toContainText('Ávila walls');
});

test('offline, the question is kept until it can be sent', async ({ app, page }) => {
  await app.signIn(await app.createPilot());
  await app.setDeviceState({ isOffline: true });
  await openAssistant(app);
  await app.getField(app.t('assistant.field')).fill(QUESTION);
  await expect(app.getText(app.t('common.needsConnection'))).toBeVisible();
  await expect(app.getButton(app.t('assistant.send'))).toBeDisabled();
  await app.saveScreenshot('assistant-offline');

  await app.setDeviceState({ isOffline: false });
  await app.getButton(app.t('assistant.send')).click();
  await expect(page.getByTestId('answer')).toContainText('Liability insurance');
});

test('a retry after a lost response is counted once', async ({ app, page }) => {
  const pilot = await app.createPilot();
  await app.signIn(pilot);
  await openAssistant(app);
  await page.route('**/api/assistant', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await sendQuestion(app, QUESTION);
  await expect(app.getText(app.t('errors.network'))).toBeVisible();
  await expect(app.getField(app.t('assistant.field'))).toHaveValue(QUESTION);
  await app.saveScreenshot('assistant-failed');

  await app.getButton(app.t('common.retry')).click();
  await expect(page.getByTestId('answer')).toHaveCount(1);
  expect((await pilot.api.get('/account')).body.usage.used.questions).toBe(1);
});

test("a Free pilot's 21st question is refused with the reason, and answered after an upgrade", async ({
  app,
}) => {
  const pilot = await app.createPilot();
  await postQuestions(pilot, 19);
  await app.signIn(pilot);
  await openAssistant(app);
  await expect(app.getText(app.t('plans.remaining.questions', { count: 1 }))).toBeVisible();
  await sendQuestion(app, 'What is A3?');
  await expect(app.getText(app.t('plans.exhausted.questions'))).toBeVisible();
  await app.saveScreenshot('assistant-exhausted');

  await sendQuestion(app, QUESTION);
  const upgradeButton = app.getButton(app.t('plans.purchase.upgrade', { plan: 'Pro' }));
  await expect(upgradeButton).toBeVisible();
  await expect(app.getText(app.t('plans.exhausted.questions'))).toBeVisible();
  expect((await pilot.api.get('/account')).body.usage.used.questions).toBe(20);

  await upgradeButton.click();
  await expect(app.getText('Liability insurance')).toBeVisible();
});
