import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';
import { createMirrorJobs } from './mirror';
import { addAirspaceRoute } from './routes';

export function createAirspaceFeature(context: AppContext): ServerFeature {
  return {
    addRoutes: router => addAirspaceRoute(router, context),
    jobs: createMirrorJobs(context),
  };
}
