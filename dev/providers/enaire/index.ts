import { Router } from 'express';

export function createEnaireStandIn(): { router: Router } {
  return { router: Router() };
}
