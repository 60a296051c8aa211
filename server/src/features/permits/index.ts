import { permitSummaryMailSchema } from '@vencejo/core';
import type { Router } from 'express';
import type { AppContext } from '../../context';
import { getCaller } from '../../http/caller';
import { parseInput } from '../../http/errors';
import { createRateLimit } from '../../http/rateLimit';
import type { ServerFeature } from '../feature';
import { composeSummaryMail } from './messages';

const MAX_MAILS_PER_HOUR = 10;

export function createPermitsFeature(context: AppContext): ServerFeature {
  const limitMails = createRateLimit(context, {
    name: 'permit-summary',
    maxCount: MAX_MAILS_PER_HOUR,
    windowSeconds: 3600,
  });

  function addRoutes(router: Router): void {
    router.post('/permits/summary-mail', async (request, response) => {
      const input = parseInput(permitSummaryMailSchema, request.body);
      const user = getCaller(response);
      await limitMails(user.id);
      await context.mailer.sendMail({
        ...composeSummaryMail(input.language ?? user.language, input),
        to: user.email,
      });
      response.status(204).end();
    });
  }

  return { addRoutes };
}
