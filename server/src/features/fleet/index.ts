import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createFleetFeature(_context: AppContext): ServerFeature {
  return {};
}
