import type { AppContext } from '../../context';
import { throwDatabaseUnavailable } from '../../db/availability';
import type { ServerFeature } from '../feature';

export function createHealthFeature({ db }: AppContext): ServerFeature {
  return {
    addPublicRoutes(router) {
      router.get('/health', async (_request, response) => {
        await db.$client.query('select 1').catch(throwDatabaseUnavailable);
        response.json({ status: 'ok' });
      });
    },
  };
}
