import { ENTITY_SCHEMAS, setOwnerField } from '@vencejo/core';
import type { Entity, EntityFields, EntityInput, EntityRecord, Session } from '@vencejo/core';
import axios from 'axios';
import { eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../server/src/context';
import { teams, users } from '../../server/src/db/schema/users';
import { runTransaction } from '../../server/src/db/transaction';
import { lockAccount } from '../../server/src/features/account/lockAccount';
import type { LockedAccount } from '../../server/src/features/account/lockAccount';
import { signInVerifiedEmail } from '../../server/src/features/auth';
import { grantPlan } from '../../server/src/features/billing/grantPlan';
import { claimMonthlyUsage } from '../../server/src/features/plans/limits';
import { writeRecord } from '../../server/src/features/sync/recordRepository';
import { SAMPLE_ACCOUNTS } from './accounts';
import type { SampleAccount } from './accounts';
import { SAMPLE_HISTORIES, SAMPLE_JOBS } from './sampleData';
import type { SampleHistory } from './sampleData';
import { surveyJob } from './sampleFlight';
import { seedHistory } from './seedHistory';
import { seedTeam } from './seedTeam';

const TEAM_NAME = 'Altavista Drones';

async function createAccount(context: AppContext, account: SampleAccount): Promise<Session> {
  const { token } = await runTransaction(context.db, transaction =>
    signInVerifiedEmail(context, transaction, account),
  );
  return {
    token,
    user: await grantPlan(context.db, account.email, account.plan, context.getNow()),
  };
}

/** Bypasses `POST /sync`, so that a past flight counts against the month in which it was flown. */
async function insertRecord<E extends Entity>(
  account: LockedAccount,
  entity: E,
  input: EntityInput<E>,
  id: string = randomUUID(),
): Promise<EntityRecord<E>> {
  const ownerId = account.user.id;
  const fields = ENTITY_SCHEMAS[entity].parse(setOwnerField(entity, input, ownerId));
  await writeRecord(account, { id, entity, ownerId, fields });
  if ('actualStart' in fields)
    await claimMonthlyUsage(
      { ...account, now: new Date(fields.actualStart ?? account.now) },
      'flights',
      id,
    );
  return { ...(fields as EntityFields<E>), id };
}

export async function seedAccount(
  context: AppContext,
  apiUrl: string,
  sampleAccount: SampleAccount,
  history: SampleHistory,
  joinedTeamId?: string | null,
): Promise<Session> {
  const { name, language } = sampleAccount;
  const session = await createAccount(context, sampleAccount);
  const profile = {
    name,
    language,
    operatorRegNo: history.operatorRegNo,
    phone: '+34 600 000 000',
  };
  const membership = joinedTeamId ? { teamId: joinedTeamId, role: 'pilot' as const } : {};
  await context.db
    .update(users)
    .set({ ...profile, ...membership })
    .where(eq(users.id, session.user.id));

  const api = axios.create({
    baseURL: apiUrl,
    proxy: false,
    headers: { Authorization: `Bearer ${session.token}` },
  });
  const jobs = await Promise.all(SAMPLE_JOBS.map(job => surveyJob(api, job)));
  await runTransaction(context.db, async transaction => {
    const user = await lockAccount(transaction, session.user.id);
    const account = { transaction, user, now: context.getNow() };
    await insertRecord(account, 'profile', profile, user.id);
    await seedHistory(
      { user, jobs, addRecord: (entity, input) => insertRecord(account, entity, input) },
      history,
    );
  });
  return session;
}

export async function seedTeamAccounts(
  context: AppContext,
  apiUrl: string,
  accounts: Record<'owner' | 'member', SampleAccount>,
): Promise<void> {
  const owner = await seedAccount(context, apiUrl, accounts.owner, SAMPLE_HISTORIES.owner);
  await context.db.update(teams).set({ name: TEAM_NAME }).where(eq(teams.ownerId, owner.user.id));
  const member = await seedAccount(
    context,
    apiUrl,
    accounts.member,
    SAMPLE_HISTORIES.member,
    owner.user.teamId,
  );
  await seedTeam(context, owner.user.id, member.user.id);
}

/** Creates the sample accounts, unless any of them exists. */
export async function seedDatabase(context: AppContext, apiUrl: string): Promise<void> {
  const emails = Object.values(SAMPLE_ACCOUNTS).map(account => account.email);
  if ((await context.db.$count(users, inArray(users.email, emails))) > 0) return;
  await seedAccount(context, apiUrl, SAMPLE_ACCOUNTS.free, SAMPLE_HISTORIES.free);
  await seedAccount(context, apiUrl, SAMPLE_ACCOUNTS.pro, SAMPLE_HISTORIES.pro);
  await seedTeamAccounts(context, apiUrl, SAMPLE_ACCOUNTS);
}
