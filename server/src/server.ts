import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { AppContext } from './context';
import { connectDatabase } from './db/client';
import { migrateDatabase } from './db/migrate';
import type { Job } from './jobs/scheduler';
import { DiskStorage } from './providers/disk';
import type { StoreVerifiers } from './providers/stores';

export interface ServerOptions extends Omit<AppContext, 'db'> {
  storeVerifiers: StoreVerifiers;
}

export interface RunningServer {
  context: AppContext;
  port: number;
  /** The features' periodic jobs. The caller schedules them. */
  jobs: Job[];
  /** Stops listening, waits for requests in flight and for `pendingJobs`, and closes the pool. */
  stop(pendingJobs?: Promise<void>): Promise<void>;
}

const DRAIN_TIMEOUT_MS = 25_000;
const DRAIN_POLL_INTERVAL_MS = 50;
/** Longer than a reverse proxy's usual 60 s, so that it never reuses a connection being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function assertWritableDirectory(filesDirectory: string): Promise<void> {
  const file = await new DiskStorage(filesDirectory).openTemporaryFile().catch((cause: Error) => {
    throw new Error(`FILES_DIR is not writable: ${cause.message}`, { cause });
  });
  await file.close();
}

async function drainConnections(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer({
  storeVerifiers,
  ...dependencies
}: ServerOptions): Promise<RunningServer> {
  const { settings, logger } = dependencies;
  await assertWritableDirectory(settings.FILES_DIR);
  const db = connectDatabase(settings, logger);
  await migrateDatabase(db);
  const context: AppContext = { ...dependencies, db };
  const { app, jobs } = createApp(context, storeVerifiers);
  const server = app.listen(settings.PORT, settings.HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  return {
    context,
    jobs,
    port: (server.address() as AddressInfo).port,
    async stop(pendingJobs) {
      await Promise.all([drainConnections(server), pendingJobs]);
      await db.$client.end();
    },
  };
}
