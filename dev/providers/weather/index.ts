import { Router } from 'express';
import type { ProviderSwitches } from '../switches';

export function createWeatherStandIn(_switches: ProviderSwitches): { router: Router } {
  return { router: Router() };
}
