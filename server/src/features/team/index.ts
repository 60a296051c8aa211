import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createTeamFeature(_context: AppContext): ServerFeature {
  return {};
}
