import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createFlightsFeature(_context: AppContext): ServerFeature {
  return {};
}
