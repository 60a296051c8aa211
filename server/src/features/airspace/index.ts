import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createAirspaceFeature(_context: AppContext): ServerFeature {
  return {};
}
