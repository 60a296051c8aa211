import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and never the URL, which can hold a token, a search or a position. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startedAtMs),
      });
    });
    next();
  };
}
