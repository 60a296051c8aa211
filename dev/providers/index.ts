import express from 'express';
import { listenOnLoopback } from '../server/listen';
import type { LoopbackServer } from '../server/listen';
import { createEnaireStandIn } from './enaire';
import { createGeocoderStandIn } from './geocoder';
import { DEFAULT_PROVIDER_SWITCHES } from './switches';
import type { ProviderSwitches } from './switches';
import { createWeatherStandIn } from './weather';

export interface ProviderStandIns extends LoopbackServer {
  switches: ProviderSwitches;
  enaire: ReturnType<typeof createEnaireStandIn>;
  geocoder: ReturnType<typeof createGeocoderStandIn>;
  weather: ReturnType<typeof createWeatherStandIn>;
  /** The settings that point the real provider adapters at this server. */
  environment: Record<string, string>;
}

/** Starts one loopback server that speaks each provider's protocol. */
export async function startProviderStandIns(): Promise<ProviderStandIns> {
  const switches = { ...DEFAULT_PROVIDER_SWITCHES };
  const enaire = createEnaireStandIn();
  const geocoder = createGeocoderStandIn();
  const weather = createWeatherStandIn(switches);
  const app = express()
    // `Retry-After: 0` lets the server recover on its first request after the switch is reset.
    .use((_request, response, next) =>
      switches.isProviderDown ? response.set('Retry-After', '0').sendStatus(503) : next(),
    )
    .use(enaire.router, geocoder.router, weather.router);
  const server = await listenOnLoopback(app);
  const environment = {
    AIRSPACE_URL: server.url,
    GEOCODER_URL: server.url,
    WEATHER_URL: server.url,
    KP_URL: server.url,
  };
  return { ...server, switches, enaire, geocoder, weather, environment };
}
