import { assistantQuestionSchema, MS_PER_MINUTE } from '@vencejo/core';
import type { AssistantExchange, AssistantQuestion, User } from '@vencejo/core';
import type { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { getCaller, getCallerId } from '../../http/caller';
import { parseInput } from '../../http/errors';
import { createRateLimit } from '../../http/rateLimit';
import type { ServerFeature } from '../feature';
import type { WeatherLoader } from '../weather/service';
import { createAnswerer } from './answerer';
import { loadHistoryPage, toExchange } from './history';
import {
  cancelExpiredReservations,
  cancelReservation,
  reserveQuestion,
  saveAnswer,
} from './reservations';

const RATE_LIMIT = { name: 'assistant', maxCount: 60, windowSeconds: 60 };

const historyQuerySchema = z.object({ before: z.coerce.number().int().positive().optional() });

export function createAssistantFeature(
  context: AppContext,
  loadWeather: WeatherLoader,
): ServerFeature {
  const enforceRateLimit = createRateLimit(context, RATE_LIMIT);
  const answerQuestion = createAnswerer(context, loadWeather);

  /** No lock or connection is held between the reservation and its outcome. */
  async function runExchange(user: User, question: AssistantQuestion): Promise<AssistantExchange> {
    const { id: questionId = randomUUID(), text, flightId } = question;
    const row = await reserveQuestion(context, {
      userId: user.id,
      questionId,
      question: text,
      flightId,
    });
    if (row.answer) return toExchange(row, row.answer);
    try {
      const answer = await answerQuestion(user, question);
      await saveAnswer(context, row, answer);
      return toExchange(row, answer);
    } catch (error) {
      await cancelReservation(context, row);
      throw error;
    }
  }

  function addRoutes(router: Router): void {
    router.post('/assistant', async (request, response) => {
      const question = parseInput(assistantQuestionSchema, request.body);
      const user = getCaller(response);
      await enforceRateLimit(user.id);
      response.json(await runExchange(user, question));
    });

    router.get('/assistant/history', async (request, response) => {
      const { before } = parseInput(historyQuerySchema, request.query);
      const page = await loadHistoryPage(context.db, getCallerId(response), before);
      response.set('Cache-Control', 'no-store').json(page);
    });
  }

  return {
    addRoutes,
    jobs: [
      {
        name: 'assistant-cleanup',
        intervalMs: 5 * MS_PER_MINUTE,
        run: () => cancelExpiredReservations(context),
      },
    ],
  };
}
