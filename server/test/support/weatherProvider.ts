import express from 'express';
import type { Request, RequestHandler } from 'express';
import { buildForecastBody, forecastQuerySchema } from '../../../dev/providers/weather/openMeteo';
import { buildKpForecastBody, buildKpOutlookBody } from '../../../dev/providers/weather/swpc';
import { listenOnLoopback } from '../../../dev/server/listen';

type Resource = 'forecast' | 'kp' | 'outlook';

/** Serves cacheable fair weather, records requests, and lets a test intercept each resource. */
export async function startWeatherProvider(getNowMs: () => number = Date.now) {
  const requests: Record<Resource, Request[]> = { forecast: [], kp: [], outlook: [] };
  const interceptors = new Map<Resource, RequestHandler>();
  const getScenario = () => ({ nowMs: getNowMs(), isStorm: false });
  const app = express();

  function addRoute(resource: Resource, path: string, buildBody: (request: Request) => unknown) {
    const recordAndIntercept: RequestHandler = (request, response, next) => {
      requests[resource].push(request);
      const interceptor = interceptors.get(resource);
      return interceptor ? interceptor(request, response, next) : next();
    };
    app.get(path, recordAndIntercept, (request, response) => response.send(buildBody(request)));
  }

  addRoute('forecast', '/v1/forecast', ({ query }) =>
    buildForecastBody(forecastQuerySchema.parse(query), getScenario()),
  );
  addRoute('kp', '/products/noaa-planetary-k-index-forecast.json', () =>
    buildKpForecastBody(getScenario()),
  );
  addRoute('outlook', '/text/27-day-outlook.txt', () => buildKpOutlookBody(getScenario()));
  const server = await listenOnLoopback(app);
  return {
    ...server,
    environment: { WEATHER_URL: server.url, KP_URL: server.url },
    requests,
    interceptors,
    reset() {
      interceptors.clear();
      for (const list of Object.values(requests)) list.length = 0;
    },
  };
}
