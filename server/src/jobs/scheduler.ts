import { MS_PER_MINUTE } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { AppContext } from '../context';
import { jobSchedule } from '../db/schema/jobs';

export interface Job {
  name: string;
  intervalMs: number;
  /** `signal` aborts when the server shuts down or loses the job's lock. The job then stays due. */
  run(signal: AbortSignal): Promise<void>;
}

export interface Scheduler {
  stop(): Promise<void>;
}

const POLL_INTERVAL_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * MS_PER_MINUTE;

async function isJobDue({ db, getNow }: AppContext, job: Job): Promise<boolean> {
  const [row] = await db.select().from(jobSchedule).where(eq(jobSchedule.name, job.name));
  return !row || row.nextRunAt <= getNow();
}

async function runAndReschedule(context: AppContext, job: Job, signal: AbortSignal): Promise<void> {
  let delayMs = job.intervalMs;
  try {
    await job.run(signal);
  } catch (error) {
    if (signal.aborted) return;
    context.logger.error({ err: error, job: job.name }, 'Job failed');
    delayMs = Math.min(job.intervalMs, MAX_RETRY_DELAY_MS);
  }
  const nextRunAt = new Date(context.getNow().getTime() + delayMs);
  await context.db
    .insert(jobSchedule)
    .values({ name: job.name, nextRunAt })
    .onConflictDoUpdate({ target: jobSchedule.name, set: { nextRunAt } });
}

/** Runs `job` if it is due and no other server process is running it. */
export async function runJobIfDue(
  context: AppContext,
  job: Job,
  signal: AbortSignal,
): Promise<void> {
  if (!(await isJobDue(context, job))) return;
  // The lock has its own connection: jobs that held the pool's would leave none for their queries.
  const client = new pg.Client(context.db.$client.options);
  const lockController = new AbortController();
  client.on('error', error => {
    context.logger.warn({ err: error, job: job.name }, 'Job lock lost');
    lockController.abort();
  });
  await client.connect();
  try {
    const { rows } = await client.query<{ locked: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as locked',
      [`job:${job.name}`],
    );
    // Another process may have finished the job between the first check and the lock.
    if (rows[0]?.locked && (await isJobDue(context, job)))
      await runAndReschedule(context, job, AbortSignal.any([signal, lockController.signal]));
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

async function pollJob(context: AppContext, job: Job, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await runJobIfDue(context, job, signal).catch((error: unknown) =>
      context.logger.error({ err: error, job: job.name }, 'Job could not be scheduled'),
    );
    // `sleep` rejects only on abort, which ends the loop.
    await sleep(POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}

export function startScheduler(context: AppContext, jobs: Job[]): Scheduler {
  const controller = new AbortController();
  const loops = jobs.map(job => pollJob(context, job, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
