import type { Logger } from 'pino';
import type { Database } from './db/client';
import type { Mailer } from './providers/mailer';
import type { Settings } from './settings';

/** The dependencies that every feature receives. */
export interface AppContext {
  settings: Settings;
  db: Database;
  logger: Logger;
  mailer: Mailer;
  /** The server's clock. Features never read the system clock directly. */
  getNow(): Date;
}
