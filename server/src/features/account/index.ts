import type { AppContext } from '../../context';
import type { ServerFeature, UserDataDeleter } from '../feature';

export function createAccountFeature(
  _context: AppContext,
  _deleters: UserDataDeleter[],
): ServerFeature {
  return {};
}
