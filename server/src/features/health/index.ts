import { Router } from 'express';
import type { AppContext } from '../../context';
import { HttpError } from '../../http/errors';
import type { ServerFeature } from '../feature';

export function createHealthFeature({ db }: AppContext): ServerFeature {
  return {
    publicRouter: Router().get('/health', async (_request, response) => {
      try {
        await db.$client.query('select 1');
      } catch {
        throw new HttpError(503, 'database_unavailable', 'The database does not answer');
      }
      response.json({ status: 'ok' });
    }),
  };
}
