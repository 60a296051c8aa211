import type { AppContext } from '../../context';
import type { ServerFeature } from '../feature';

export function createWeatherFeature(_context: AppContext): ServerFeature {
  return {};
}
