import { getUsageMonth, PLAN_LIMITS } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { hasErrorCode } from '../../../mobile/src/api/errors';
import { HISTORY_ENTITIES } from '../../../mobile/src/store/startupIndex';
import { sessions } from '../../../server/src/db/schema/auth';
import { usageClaims } from '../../../server/src/db/schema/usage';
import { users } from '../../../server/src/db/schema/users';
import type { TestAccount, TestServer } from '../../../server/test/support/testServer';
import { expectConsistentLaunch } from '../expectConsistentLaunch';
import { passRequest, TestPhone } from '../TestPhone';
import type { RequestHandler } from '../TestPhone';
import { ActionLog, findLostTokens } from './ActionLog';
import { discardIssue, SETUP_ACTIONS, WEIGHTED_ACTIONS } from './actions';
import { FREE_FLIGHT_ALLOWANCE } from './oracle';
import type { SimulationResult } from './oracle';
import { createRandom } from './random';
import { loadWriteHistory } from './writeHistory';

const PHONE_COUNT = 3;
const STEP_COUNT = 70;
const MAX_SETTLE_ROUND_COUNT = 10;
/** The refusals that another phone's edit can justify once no limit applies. */
const JUSTIFIED_HOLD_CODES = ['drone_retired', 'record_in_use', 'flight_not_draft'];

/** One Free account, edited at random from several phones over a faulty network. */
export class Simulation {
  private readonly random;
  private readonly log = new ActionLog();
  private readonly phones: TestPhone[] = [];
  /** The bodies of earlier pushes, delivered or not. Any of them may still arrive. */
  private readonly pushBodies: string[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly account: TestAccount,
    seed: number,
  ) {
    this.random = createRandom(seed);
  }

  async run(): Promise<SimulationResult> {
    await this.setUpAccount();
    for (let step = 0; step < STEP_COUNT; step++) {
      const phone = this.random.pickItem(this.phones)!;
      await this.runStep(phone);
      await expectConsistentLaunch(phone);
    }
    await this.server.db
      .update(users)
      .set({ plan: 'pro' })
      .where(eq(users.id, this.account.user.id));
    await this.settlePhones();
    return {
      phones: this.phones,
      log: this.log,
      writes: await loadWriteHistory(this.server, this.account.user.id),
    };
  }

  private async setUpAccount() {
    const claims = Array.from(
      { length: PLAN_LIMITS.free.flights! - FREE_FLIGHT_ALLOWANCE },
      () => ({
        userId: this.account.user.id,
        limitId: 'flights' as const,
        subjectId: randomUUID(),
        month: getUsageMonth(Date.now()).month,
      }),
    );
    await this.server.db.insert(usageClaims).values(claims);
    const firstPhone = await TestPhone.open(this.server.url, await this.createSession());
    for (const action of SETUP_ACTIONS) await action(this.getScope(firstPhone));
    await firstPhone.sync();
    this.phones.push(firstPhone);
    while (this.phones.length < PHONE_COUNT)
      this.phones.push(await TestPhone.open(this.server.url, await this.createSession()));
  }

  private getScope(phone: TestPhone) {
    return { phone, random: this.random, log: this.log };
  }

  private async runStep(phone: TestPhone) {
    const percentile = this.random.drawInteger(100);
    if (percentile < 64) return this.runAction(phone);
    if (percentile < 86) return this.syncPhone(phone, this.createFaultyHandler(phone));
    if (percentile < 90) return this.repeatPush();
    if (percentile < 97) return this.restartPhone(phone);
    if (percentile < 99) return phone.signOut().then(() => this.signIn(phone));
    await this.server.db.delete(sessions).where(eq(sessions.userId, this.account.user.id));
  }

  /** Leaves the history unread, or reads part or all of it while the pilot makes an edit. */
  private async restartPhone(phone: TestPhone) {
    await phone.restart();
    const entities = HISTORY_ENTITIES.slice(
      0,
      this.random.drawInteger(HISTORY_ENTITIES.length + 1),
    );
    const loads = entities.map(entity => phone.store.history.loadEntity(entity));
    await Promise.all([...loads, this.runAction(phone)]);
  }

  private runAction(phone: TestPhone) {
    return this.random.pickItem(WEIGHTED_ACTIONS)!(this.getScope(phone));
  }

  private createSession() {
    return this.server.createAccount({ email: this.account.user.email });
  }

  private async signIn(phone: TestPhone) {
    await phone.signIn(await this.createSession());
  }

  private async repeatPush() {
    const body = this.random.pickItem(this.pushBodies);
    if (body) await (await this.createSession()).api.post('/sync').type('json').send(body);
  }

  private createFaultyHandler(phone: TestPhone): RequestHandler {
    return async (sendRequest, { url, data }) => {
      if (url === '/sync' && data) this.pushBodies.push(data);
      const fault = this.random.drawInteger(10);
      if (fault === 0) throw new Error('The request was lost');
      const response = await sendRequest();
      if (fault === 1) throw new Error('The response was lost');
      if (fault === 2) await this.runAction(phone);
      return fault === 3 ? sendRequest() : response;
    };
  }

  private logLostEdits(phone: TestPhone) {
    for (const token of phone.unsyncedEntries.flatMap(entry => findLostTokens(entry.lostEdit)))
      this.log.lostTokens.add(token);
  }

  private async syncPhone(phone: TestPhone, handleRequest = passRequest): Promise<void> {
    phone.handleRequest = (sendRequest, config) => {
      this.logLostEdits(phone);
      return handleRequest(sendRequest, config);
    };
    const error = await phone.sync().catch((failure: unknown) => failure);
    phone.handleRequest = passRequest;
    if (phone.manager.state.getState().status === 'signedOut')
      return this.signIn(phone).then(() => this.syncPhone(phone, handleRequest));
    if (error && !hasErrorCode(error, 'network')) throw error;
    this.logLostEdits(phone);
  }

  /** Syncs without faults, then discards what remains as a pilot would, until no issue is left. */
  private async settlePhones() {
    for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round++) {
      const isSettled = this.phones.every(phone => phone.unsyncedEntries.length === 0);
      for (const phone of this.phones) {
        await this.syncPhone(phone);
        for (const issue of phone.issues) {
          if (issue.kind === 'held') expect(JUSTIFIED_HOLD_CODES).toContain(issue.hold.code);
          await discardIssue(this.getScope(phone), issue);
        }
      }
      if (isSettled) return;
    }
  }
}
