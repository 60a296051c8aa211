import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createServer as createViteServer } from 'vite';
import { buildMap } from '../mobile/map/build/buildMap';
import { jobSchedule } from '../server/src/db/schema/jobs';
import { runJobIfDue, startScheduler } from '../server/src/jobs/scheduler';
import { createLogger } from '../server/src/logger';
import { createSmtpMailer } from '../server/src/providers/mailer';
import { startServer } from '../server/src/server';
import type { RunningServer } from '../server/src/server';
import { parseSettings, settingsSchema } from '../server/src/settings';
import { createLocalVerifiers } from './billing/localVerifiers';
import { startProviderStandIns } from './providers';
import { seedDatabase } from './seed';
import { prepareAirspaceCopies } from './server/airspaceCopies';
import { createControlApp } from './server/controlApp';
import { prepareDevDatabase } from './server/database';
import { startMailbox } from './server/mailbox';
import { createServeConfig } from './server/viteConfig';

const DEFAULT_APP_PORT = 5173;

function reportUnreachableDatabase(error: Error): never {
  throw new Error(
    `PostgreSQL is unreachable (${error.message}): start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
  );
}

function startDevServer(environment: Record<string, string>): Promise<RunningServer> {
  const settings = parseSettings(settingsSchema, {
    LOG_LEVEL: 'warn',
    ...process.env,
    HOST: '127.0.0.1',
    MAIL_FROM: 'Vencejo <no-reply@vencejo.test>',
    AUTH_SECRET: 'vencejo-development-only-secret',
    PUBLIC_URL: `http://127.0.0.1:${process.env.PORT || 4000}`,
    FILES_DIR: fileURLToPath(new URL('../.cache/files', import.meta.url)),
    ...environment,
  });
  return startServer({
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    storeVerifiers: createLocalVerifiers(),
    getNow: () => new Date(),
  });
}

/** Mirrors the stand-ins before the first screen, so that sample NOTAMs are dated from today. */
async function runAllJobs({ context, jobs }: RunningServer): Promise<void> {
  await context.db.delete(jobSchedule);
  for (const job of jobs) await runJobIfDue(context, job, new AbortController().signal);
}

async function runDevelopment(): Promise<void> {
  const { live: isLive = false, 'reset-airspace': discardsImports = false } = parseArgs({
    options: { live: { type: 'boolean' }, 'reset-airspace': { type: 'boolean' } },
  }).values;
  if (isLive) process.loadEnvFile();
  const databaseUrl = await prepareDevDatabase().catch(reportUnreachableDatabase);
  await buildMap();

  const mailbox = await startMailbox();
  const standIns = await startProviderStandIns();
  const server = await startDevServer({
    ...(isLive ? {} : standIns.environment),
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
  });
  const { context } = server;
  const apiUrl = `http://127.0.0.1:${server.port}`;
  const jobs = await prepareAirspaceCopies(server, { isLive, discardsImports });
  if (!isLive) await runAllJobs({ ...server, jobs });
  startScheduler(context, jobs);
  await seedDatabase(context, apiUrl);

  const port = Number(process.env.APP_PORT || DEFAULT_APP_PORT);
  const controlApp = createControlApp({ context, mailbox, switches: standIns.switches });
  const vite = await createViteServer(
    createServeConfig('development', { port, apiUrl, controlApp }),
  );
  await vite.listen();
  console.log(`Vencejo is running at http://127.0.0.1:${port}`);
}

runDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
