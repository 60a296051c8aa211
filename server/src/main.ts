import { describeFailure } from './db/describeFailure';
import { startScheduler } from './jobs/scheduler';
import { createLogger } from './logger';
import { createSmtpMailer } from './providers/mailer';
import { createStoreVerifiers } from './providers/stores';
import { startServer } from './server';
import { parseSettings, settingsSchema } from './settings';

async function runServer(): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({
    settings,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    storeVerifiers: createStoreVerifiers(settings),
    getNow: () => new Date(),
  });
  const scheduler = startScheduler(server.context, server.jobs);
  logger.info({ host: settings.HOST, port: server.port }, 'Listening');

  await new Promise(resolve => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  logger.info('Stopping');
  await server.stop(scheduler.stop());
  logger.info('Stopped');
}

runServer().catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exit(1);
});
