import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createAssistantFeature(_context: AppContext): ServerFeature {
  return {};
}
