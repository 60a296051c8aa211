import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { sessions } from '../../server/src/db/schema/auth';
import { users } from '../../server/src/db/schema/users';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function requestCode(app: AppDriver) {
  const email = `${randomUUID().slice(0, 8)}@example.test`;
  await app.launch();
  await app.getField(app.t('auth.email')).fill(email);
  await app.saveScreenshot('sign-in');
  await app.getButton(app.t('auth.sendCode')).click();
  await expect(app.getField(app.t('auth.code'))).toBeVisible();
  return { email, code: /^\d{6}$/m.exec(app.server.mailbox.findLatestMail(email)!.text)![0] };
}

async function submitProfile(app: AppDriver, operatorRegNo: string) {
  await app.getField(app.t('auth.profile.name')).fill('Ana Ruiz');
  await app.getField(app.t('auth.profile.operatorRegNo')).fill(operatorRegNo);
  await app.getButton(app.t('common.continue')).click();
}

for (const language of ['en', 'es'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('a new pilot signs in with a code and sets up a profile', async ({ app }) => {
      const { email, code } = await requestCode(app);
      await app.getField(app.t('auth.code')).fill(code);
      await submitProfile(app, 'FIN87astrdge12k8-xyz');
      await expect(app.getTab('Home')).toBeVisible();
      await app.saveScreenshot('home-empty');
      await expect
        .poll(() => app.server.db.select().from(users).where(eq(users.email, email)))
        .toMatchObject([{ name: 'Ana Ruiz', operatorRegNo: 'FIN87astrdge12k8', language }]);
    });
  });
}

test('a wrong code is reported beside the field', async ({ app }) => {
  const { code } = await requestCode(app);
  await app.getField(app.t('auth.code')).fill(code === '000000' ? '000001' : '000000');
  await expect(app.getText(app.t('errors.invalid_code'))).toBeVisible();
  await app.saveScreenshot('sign-in-wrong-code');
});

test('a mistyped operator secret gives a checksum message', async ({ app }) => {
  await app.getField(app.t('auth.code')).fill((await requestCode(app)).code);
  await submitProfile(app, 'FIN87astrdge12k8-xyy');
  await expect(app.getText(app.t('validation.operatorNumberChecksum'))).toBeVisible();
  await app.saveScreenshot('profile-setup-error');
});

test('a signed-in pilot opens the app offline', async ({ app }) => {
  await app.signIn(await app.createPilot());
  await app.setDeviceState({ isOffline: true });
  await app.launch();
  await expect(app.getTab('Home')).toBeVisible();
});

test('a revoked session returns to Sign-in with the address filled in', async ({ app }) => {
  const pilot = await app.createPilot();
  await app.signIn(pilot);
  await app.server.db.delete(sessions).where(eq(sessions.userId, pilot.user.id));
  await app.launch();
  await expect(app.getField(app.t('auth.email'))).toHaveValue(pilot.user.email);
});
