import { Router } from 'express';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { ProviderSwitches } from '../switches';
import type { Scenario } from './conditions';
import { buildForecastBody, elevationQuerySchema, forecastQuerySchema } from './openMeteo';
import { buildKpForecastBody, buildKpOutlookBody } from './swpc';
import { createTerrain } from './terrain';

/** The server honours `max-age`, so a changed switch takes effect on its next request. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'max-age=0');
  next();
};

function createOpenMeteoHandler<Query>(
  querySchema: z.ZodType<Query>,
  buildBody: (query: Query) => object,
): RequestHandler {
  return (request, response) => {
    const query = querySchema.safeParse(request.query);
    if (query.success) response.json(buildBody(query.data));
    else response.status(400).json({ error: true, reason: z.prettifyError(query.error) });
  };
}

/** Speaks Open-Meteo's forecast and elevation protocols, and NOAA SWPC's Kp products. */
export function createWeatherStandIn(switches: ProviderSwitches): { router: Router } {
  const getElevationM = createTerrain();
  const getScenario = (): Scenario => ({ nowMs: Date.now(), isStorm: switches.isStorm });
  const router = Router();
  router.get(
    '/v1/elevation',
    createOpenMeteoHandler(elevationQuerySchema, points => ({
      elevation: points.map(getElevationM),
    })),
  );
  router.get(
    '/v1/forecast',
    disableCaching,
    createOpenMeteoHandler(forecastQuerySchema, query => buildForecastBody(query, getScenario())),
  );
  router.get(
    '/products/noaa-planetary-k-index-forecast.json',
    disableCaching,
    (_request, response) => {
      response.json(buildKpForecastBody(getScenario()));
    },
  );
  router.get('/text/27-day-outlook.txt', disableCaching, (_request, response) => {
    response.type('text').send(buildKpOutlookBody(getScenario()));
  });
  return { router };
}
