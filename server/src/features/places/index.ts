import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createPlacesFeature(_context: AppContext): ServerFeature {
  return {};
}
