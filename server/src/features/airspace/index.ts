import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';
import { createMirrorJobs } from './mirror';
import { createAirspaceRouter } from './routes';

export function createAirspaceFeature(context: AppContext): ServerFeature {
  return { router: createAirspaceRouter(context), jobs: createMirrorJobs(context) };
}
