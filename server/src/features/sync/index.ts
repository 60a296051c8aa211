import {
  PLAN_LIMIT_CODE,
  pullRequestSchema,
  pushRequestSchema,
  revisionListSchema,
} from '@vencejo/core';
import type { Router } from 'express';
import type { AppContext } from '../../context';
import { runOnConnection } from '../../db/transaction';
import { getCaller, getCallerId } from '../../http/caller';
import { parseInput } from '../../http/errors';
import type { ServerFeature } from '../feature';
import { pullRecords } from './pull';
import { pushChanges } from './push';
import type { RecordHandlers } from './recordHandler';
import { findMissingRevisions } from './revisions';

export function createSyncFeature(
  context: AppContext,
  areaHandlers: RecordHandlers[],
): ServerFeature {
  function addRoutes(router: Router): void {
    router.get('/sync', async (request, response) => {
      const query = parseInput(pullRequestSchema, request.query);
      const page = await runOnConnection(context.db, connection =>
        pullRecords(connection, getCaller(response), query, context.getNow()),
      );
      response.set('Cache-Control', 'no-store').json(page);
    });

    router.post('/sync', async (request, response) => {
      const body = await pushChanges(
        context,
        areaHandlers,
        getCallerId(response),
        parseInput(pushRequestSchema, request.body),
      );
      const hasHitLimit = body.results.some(result => result.code === PLAN_LIMIT_CODE);
      response.status(hasHitLimit ? 402 : 200).json(body);
    });

    router.post('/sync/missing-revisions', async (request, response) => {
      const { revisions } = parseInput(revisionListSchema, request.body);
      response.json({ revisions: await findMissingRevisions(context.db, revisions) });
    });
  }

  return { addRoutes };
}
