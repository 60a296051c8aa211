import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createPermitsFeature(_context: AppContext): ServerFeature {
  return {};
}
