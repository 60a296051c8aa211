import compression from 'compression';
import express from 'express';
import type { Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context';
import { createAuthentication, createAuthFeature } from './features/auth';
import { createAccountFeature } from './features/account';
import { createAirspaceFeature } from './features/airspace';
import { createAssistantFeature } from './features/assistant';
import { createBillingFeature } from './features/billing';
import { createFilesFeature } from './features/files';
import { createFleetFeature } from './features/fleet';
import { createFlightsFeature } from './features/flights';
import { createHealthFeature } from './features/health';
import { createPermitsFeature } from './features/permits';
import { createPlacesFeature } from './features/places';
import { createPlansFeature } from './features/plans';
import { createProfileFeature } from './features/profile';
import { createSyncFeature } from './features/sync';
import { createTeamFeature } from './features/team';
import { createWeatherFeature } from './features/weather';
import { createWeatherLoader } from './features/weather/service';
import type { ServerFeature } from './features/feature';
import { GZIP_LEVEL } from './http/compression';
import { createErrorHandler, rejectUnknownRoute } from './http/errors';
import { createRequestLog } from './http/requestLog';
import { createJsonParser, rejectMalformedUrl } from './http/requestParsing';
import type { Job } from './jobs/scheduler';
import type { StoreVerifiers } from './providers/stores';

const MAX_JSON_BODY_SIZE = '4mb';

function createFeatures(context: AppContext, storeVerifiers: StoreVerifiers): ServerFeature[] {
  const loadWeather = createWeatherLoader(context);
  const areas = [
    createHealthFeature(context),
    createAuthFeature(context),
    createAirspaceFeature(context),
    createWeatherFeature(context, loadWeather),
    createPlacesFeature(context),
    createProfileFeature(),
    createFlightsFeature(),
    createFleetFeature(),
    createFilesFeature(context),
    createPermitsFeature(context),
    createPlansFeature(context),
    createBillingFeature(context, storeVerifiers),
    createTeamFeature(context),
    createAssistantFeature(context, loadWeather),
  ];
  const recordHandlers = areas.flatMap(area => area.recordHandlers ?? []);
  const userDataDeleters = areas.flatMap(area => area.deleteUserData ?? []);
  return [
    createSyncFeature(context, recordHandlers),
    ...areas,
    createAccountFeature(context, userDataDeleters),
  ];
}

export function createApp(
  context: AppContext,
  storeVerifiers: StoreVerifiers,
): { app: Express; jobs: Job[] } {
  const features = createFeatures(context, storeVerifiers);
  const app = express();
  // Express would hash every body. `GET /airspace` sets its own ETag.
  app.disable('etag');
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.use(
    createRequestLog(context.logger),
    helmet(),
    compression({ level: GZIP_LEVEL }),
    rejectMalformedUrl,
  );
  // The features share one router, because leaving a nested router takes a turn of the event loop.
  for (const feature of features) feature.addPublicRoutes?.(app.router);
  app.use(createAuthentication(context), createJsonParser(MAX_JSON_BODY_SIZE));
  for (const feature of features) feature.addRoutes?.(app.router);
  app.use(rejectUnknownRoute, createErrorHandler(context.logger));
  return { app, jobs: features.flatMap(feature => feature.jobs ?? []) };
}
