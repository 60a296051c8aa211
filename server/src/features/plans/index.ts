import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createPlansFeature(_context: AppContext): ServerFeature {
  return {};
}
