import { Router } from 'express';

export function createGeocoderStandIn(): { router: Router } {
  return { router: Router() };
}
