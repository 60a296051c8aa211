import { MS_PER_HOUR } from '@vencejo/core';
import type { Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { getCallerId } from '../../http/caller';
import { parseInput } from '../../http/errors';
import type { ServerFeature } from '../feature';
import { deleteObsoleteCopies } from './copyRepository';
import type { WeatherLoader } from './service';

/** A blank parameter is refused, because it would coerce to 0. */
function createDegreesSchema(maxDegrees: number): z.ZodType<number> {
  return z.string().trim().min(1).pipe(z.coerce.number<string>().min(-maxDegrees).max(maxDegrees));
}

const weatherQuerySchema = z.object({
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
});

export function createWeatherFeature(
  context: AppContext,
  loadWeather: WeatherLoader,
): ServerFeature {
  function addRoutes(router: Router): void {
    router.get('/weather', async (request, response) => {
      const { lat, lon } = parseInput(weatherQuerySchema, request.query);
      response.json(await loadWeather([lon, lat], getCallerId(response)));
    });
  }

  return {
    addRoutes,
    jobs: [
      {
        name: 'weather-cleanup',
        intervalMs: MS_PER_HOUR,
        run: () => deleteObsoleteCopies(context),
      },
    ],
  };
}
