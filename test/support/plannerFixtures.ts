import type { TestAccount } from '../../server/test/support/testServer';
import { test as base } from './fixtures';
import { PlannerDriver } from './PlannerDriver';

export const test = base.extend<{ pilot: TestAccount; planner: PlannerDriver }>({
  pilot: async ({ app }, use) => use(await app.createPilot()),

  /** Starts on Home, signed in as `pilot`. */
  async planner({ app, pilot }, use) {
    await app.signIn(pilot);
    await use(new PlannerDriver(app));
  },
});

export { expect } from './fixtures';
