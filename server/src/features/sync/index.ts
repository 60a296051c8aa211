import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createSyncFeature(_context: AppContext, _features: ServerFeature[]): ServerFeature {
  return {};
}
