import type { Router } from 'express';
import type { Transaction } from '../db/client';
import type { Job } from '../jobs/scheduler';
import type { RecordHandlers } from './sync/recordHandler';

/** Removes a user's data that foreign-key cascades miss. Runs before the user's row is deleted. */
export type UserDataDeleter = (
  transaction: Transaction,
  user: { id: string; email: string },
) => Promise<void>;

/** What one area contributes to the server. */
export interface ServerFeature {
  /** Adds the routes that need no session. */
  addPublicRoutes?(router: Router): void;
  addRoutes?(router: Router): void;
  jobs?: Job[];
  recordHandlers?: RecordHandlers;
  deleteUserData?: UserDataDeleter;
}
