import { buildDroneFields } from '../../core/test/support/records';
import { createRecord, pullAllRecords } from '../../server/test/support/syncRequests';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function openPlans(app: AppDriver) {
  await app.signIn(await app.createPilot());
  await app.getTab('More').click();
  await app.getButton(app.t('settings.more.Plans')).click();
}

function getUpgradeButton(app: AppDriver, plan = 'Pro') {
  return app.getButton(app.t('plans.purchase.upgrade', { plan }));
}

test('an upgrade at a limit returns to the screen and finishes the action', async ({ app }) => {
  const account = await app.createPilot();
  await createRecord(account, 'drone', buildDroneFields());
  await createRecord(account, 'drone', buildDroneFields());
  const retiredId = await createRecord(
    account,
    'drone',
    buildDroneFields({ model: 'Air 3', status: 'retired' }),
  );
  await app.signIn(account);
  await app.getTab('Fleet').click();
  await app.getButton(/DJI Air 3/).click();
  await app.getButton(app.t('fleet.detail.reactivate')).click();
  await expect(app.getText(app.t('plans.exhausted.drones'))).toBeVisible();
  await app.saveScreenshot('plans-limit');
  await getUpgradeButton(app).click();

  await expect(app.page.getByRole('heading', { name: 'DJI Air 3' })).toBeVisible();
  await expect
    .poll(async () => (await pullAllRecords(account)).find(record => record.id === retiredId))
    .toMatchObject({ fields: { status: 'active' } });
});

test('cancelled, failed and pending purchases each say so', async ({ app }) => {
  await openPlans(app);
  for (const purchaseOutcome of ['cancelled', 'failed', 'pending'] as const) {
    await app.setDeviceState({ purchaseOutcome });
    await getUpgradeButton(app).click();
    await expect(app.getText(app.t(`plans.notices.${purchaseOutcome}`))).toBeVisible();
    await app.saveScreenshot(`plans-${purchaseOutcome}`);
  }
});

test('buying Business adds the Team tab', async ({ app, page }) => {
  await openPlans(app);
  await page.getByRole('radio', { name: 'Business' }).click();
  await getUpgradeButton(app, 'Business').click();
  await expect(app.getText(app.t('plans.purchase.planActive', { plan: 'Business' }))).toBeVisible();
  await app.saveScreenshot('plans-business');
  await app.getButton(app.t('common.back')).click();
  await expect(app.getTab('Team')).toBeVisible();
});

test('a paid receipt that cannot be verified is confirmed after a restart', async ({
  app,
  page,
}) => {
  await openPlans(app);
  await page.route('**/billing/verify', route => route.abort());
  await getUpgradeButton(app).click();
  await expect(app.getText(app.t('plans.notices.unconfirmed'))).toBeVisible();
  await expect(getUpgradeButton(app)).toBeHidden();
  await app.saveScreenshot('plans-unconfirmed');
  await page.unrouteAll();
  await app.launch();
  await app.getTab('More').click();
  await expect(app.getText(/^Pro$/)).toBeVisible();
});

test('offline, Plans shows the usage and disables the upgrade', async ({ app }) => {
  await openPlans(app);
  await app.setDeviceState({ isOffline: true });
  await expect(getUpgradeButton(app)).toBeDisabled();
  await expect(app.getText(app.t('plans.usage.amount', { used: 0, max: 10 }))).toBeVisible();
  await app.saveScreenshot('plans-offline');
});
