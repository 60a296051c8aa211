import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createAccountFeature(
  _context: AppContext,
  _features: ServerFeature[],
): ServerFeature {
  return {};
}
