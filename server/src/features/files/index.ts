import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createFilesFeature(_context: AppContext): ServerFeature {
  return {};
}
