import { LANGUAGES, linkTokenSchema, signInProofSchema, signInRequestSchema } from '@vencejo/core';
import type { Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { parseInput } from '../../http/errors';
import { createRateLimit } from '../../http/rateLimit';
import { createJsonParser } from '../../http/requestParsing';
import { renderLinkPage } from './messages';
import { sendSignInChallenge, verifySignIn } from './service';
import { deleteSession } from './sessions';

const QUARTER_HOUR_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

const linkQuerySchema = z.object({
  token: linkTokenSchema,
  language: z.enum(LANGUAGES).catch('es'),
});

export function addSignInRoutes(router: Router, context: AppContext): void {
  const limitEmailBurst = createRateLimit(context, {
    name: 'sign-in-email',
    maxCount: 5,
    windowSeconds: QUARTER_HOUR_SECONDS,
  });
  const limitEmailDaily = createRateLimit(context, {
    name: 'sign-in-email-daily',
    maxCount: 20,
    windowSeconds: DAY_SECONDS,
  });
  // Generous, because mobile carriers put many subscribers behind one IP address.
  const limitIpAddress = createRateLimit(context, {
    name: 'sign-in-ip',
    maxCount: 600,
    windowSeconds: QUARTER_HOUR_SECONDS,
  });
  const parseBody = createJsonParser('4kb');

  router.post('/auth/request', ...parseBody, async (request, response) => {
    const input = parseInput(signInRequestSchema, request.body);
    await limitIpAddress(String(request.ip));
    const charges = [await limitEmailBurst(input.email), await limitEmailDaily(input.email)];
    try {
      await sendSignInChallenge(context, input);
    } catch (error) {
      // Retrying during a mail outage must not lock the address out afterwards.
      await Promise.allSettled(charges.map(charge => charge.refund()));
      throw error;
    }
    response.json({});
  });

  router.post('/auth/verify', ...parseBody, async (request, response) => {
    const proof = parseInput(signInProofSchema, request.body);
    await limitIpAddress(String(request.ip));
    response.json(await verifySignIn(context, proof));
  });

  router.get('/auth/link', (request, response) => {
    const { language, token } = parseInput(linkQuerySchema, request.query);
    response.set('Cache-Control', 'no-store').type('html').send(renderLinkPage(language, token));
  });
}

export function addSignOutRoute(router: Router, context: AppContext): void {
  router.delete('/auth/session', async (request, response) => {
    await deleteSession(context, request);
    response.status(204).end();
  });
}
