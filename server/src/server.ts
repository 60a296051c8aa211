import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { AppContext } from './context';
import { connectDatabase } from './db/client';
import { migrateDatabase } from './db/migrate';
import type { Job } from './jobs/scheduler';
import type { StoreVerifiers } from './providers/stores';

export interface ServerOptions extends Omit<AppContext, 'db'> {
  storeVerifiers: StoreVerifiers;
}

export interface RunningServer {
  context: AppContext;
  port: number;
  /** The features' periodic jobs. The caller schedules them. */
  jobs: Job[];
  /** Stops accepting connections, waits for requests in flight and closes the database pool. */
  stop(): Promise<void>;
}

const DRAIN_TIMEOUT_MS = 25_000;
const DRAIN_POLL_INTERVAL_MS = 50;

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
  const db = connectDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(db);
  const context: AppContext = { ...dependencies, db };
  const { app, jobs } = createApp(context, storeVerifiers);
  const server = app.listen(settings.PORT, settings.HOST);
  await once(server, 'listening');
  return {
    context,
    jobs,
    port: (server.address() as AddressInfo).port,
    async stop() {
      await drainConnections(server);
      await db.$client.end();
    },
  };
}
