import type { ServerFeature } from '../feature';
import { flightHandler } from './flightHandler';

export function createFlightsFeature(): ServerFeature {
  return { recordHandlers: { flight: flightHandler } };
}
