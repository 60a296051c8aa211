import { Router } from 'express';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { ProviderSwitches } from '../switches';
import type { Scenario } from './conditions';
import { buildForecastBody, elevationQuerySchema, forecastQuerySchema } from './openMeteo';
import { buildKpForecastBody, buildKpOutlookBody } from './swpc';
import { createTerrain } from './terrain';

interface WeatherStandIn {
  router: Router;
  /** The server honours `max-age`, so at 0 a changed switch takes effect on its next request. */
  maxAgeSeconds: number;
}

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
export function createWeatherStandIn(switches: ProviderSwitches): WeatherStandIn {
  const getElevationM = createTerrain();
  const getScenario = (): Scenario => ({ nowMs: Date.now(), isStorm: switches.isStorm });
  const router = Router();
  const standIn = { router, maxAgeSeconds: 0 };
  const setMaxAge: RequestHandler = (_request, response, next) => {
    response.set('Cache-Control', `max-age=${standIn.maxAgeSeconds}`);
    next();
  };
  router.get(
    '/v1/elevation',
    createOpenMeteoHandler(elevationQuerySchema, points => ({
      elevation: points.map(getElevationM),
    })),
  );
  router.get(
    '/v1/forecast',
    setMaxAge,
    createOpenMeteoHandler(forecastQuerySchema, query => buildForecastBody(query, getScenario())),
  );
  router.get('/products/noaa-planetary-k-index-forecast.json', setMaxAge, (_request, response) => {
    response.json(buildKpForecastBody(getScenario()));
  });
  router.get('/text/27-day-outlook.txt', setMaxAge, (_request, response) => {
    response.type('text').send(buildKpOutlookBody(getScenario()));
  });
  return standIn;
}
