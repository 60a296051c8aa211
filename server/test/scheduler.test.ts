import { MS_PER_DAY, MS_PER_MINUTE } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { runJobIfDue, startScheduler } from '../src/jobs/scheduler';
import type { Job } from '../src/jobs/scheduler';
import { startTestServer } from './support/testServer';
import type { TestServer } from './support/testServer';

const POOL_SIZE = 4;
const WAIT_OPTIONS = { timeout: 20_000 };

let server: TestServer;
let secondServer: TestServer;
beforeAll(async () => {
  server = await startTestServer({ environment: { DATABASE_POOL_SIZE: String(POOL_SIZE) } });
  secondServer = await startTestServer({ environment: server.deployment.environment });
});
afterAll(async () => {
  await secondServer.stop();
  await server.stop();
});

function createJob(run: Job['run'] = async () => undefined) {
  return { name: randomUUID(), intervalMs: MS_PER_DAY, run: vi.fn(run) };
}

async function runUntilAborted(signal: AbortSignal) {
  await once(signal, 'abort');
  signal.throwIfAborted();
}

function pollOnce({ context }: TestServer, job: Job) {
  return runJobIfDue(context, job, new AbortController().signal);
}

/** Resolves once every job is running on `server`. */
async function startJobs(jobs: Job[]) {
  const scheduler = startScheduler(server.context, jobs);
  onTestFinished(() => scheduler.stop());
  for (const job of jobs) await vi.waitFor(() => expect(job.run).toHaveBeenCalled(), WAIT_OPTIONS);
  return scheduler;
}

test('a due job runs once across two servers', async () => {
  const job = createJob();
  await Promise.all([server, secondServer, server, secondServer].map(item => pollOnce(item, job)));
  expect(job.run).toHaveBeenCalledOnce();
});

test('a server skips a job that another is running', async () => {
  const job = createJob(runUntilAborted);
  await startJobs([job]);
  await pollOnce(secondServer, job);
  expect(job.run).toHaveBeenCalledOnce();
});

test('a job aborted by shutdown stays due', async () => {
  const job = createJob();
  job.run.mockImplementationOnce(runUntilAborted);
  await (await startJobs([job])).stop();
  await pollOnce(secondServer, job);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test.each([
  [14, 1],
  [16, 2],
])('%i minutes after failing, a daily job has run %i times', async (elapsedMin, expectedCount) => {
  onTestFinished(() => server.clock.reset());
  const job = createJob(() => Promise.reject(new Error('Provider down')));
  await pollOnce(server, job);
  server.clock.advanceBy(elapsedMin * MS_PER_MINUTE);
  await pollOnce(server, job);
  expect(job.run).toHaveBeenCalledTimes(expectedCount);
});

test('running jobs leave the pool free for requests', async () => {
  await startJobs(Array.from({ length: POOL_SIZE }, () => createJob(runUntilAborted)));
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

test('a job is aborted when its lock is lost', async () => {
  const job = createJob(runUntilAborted);
  await startJobs([job]);
  await server.deployment.terminateConnections();
  await vi.waitFor(() => expect(job.run.mock.lastCall![0].aborted).toBe(true), WAIT_OPTIONS);
});
