import { Router } from 'express';
import type { AppContext } from '../../context';
import { throwDatabaseUnavailable } from '../../db/availability';
import type { ServerFeature } from '../feature';

export function createHealthFeature({ db }: AppContext): ServerFeature {
  return {
    publicRouter: Router().get('/health', async (_request, response) => {
      await db.$client.query('select 1').catch(throwDatabaseUnavailable);
      response.json({ status: 'ok' });
    }),
  };
}
