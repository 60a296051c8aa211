import type { AssistantAnswer, AssistantQuestion, User } from '@vencejo/core';
import type { AppContext } from '../../context';
import type { WeatherLoader } from '../weather/service';
import { composeAnswer } from './composeAnswer';
import { checkFlight } from './flightCheck/checkFlight';
import { loadFlightRecords } from './flightCheck/flightRecords';
import { answerWithModel } from './modelAnswer';
import { searchNotes } from './search/searchNotes';

type Answerer = (user: User, question: AssistantQuestion) => Promise<AssistantAnswer>;

export function createAnswerer(context: AppContext, loadWeather: WeatherLoader): Answerer {
  const { db, logger, settings } = context;
  const {
    ASSISTANT_URL: origin,
    ASSISTANT_KEY: apiKey,
    ASSISTANT_MODEL: model,
    ASSISTANT_TIMEOUT_MS: timeoutMs,
  } = settings;

  return async (user, question) => {
    const flightRecords = question.flightId
      ? await loadFlightRecords(db, user, question.flightId)
      : null;
    const material = {
      ...searchNotes(question.text, question.language ?? user.language),
      flightCheck: flightRecords && (await checkFlight(context, loadWeather, flightRecords)),
    };
    if (!origin) return composeAnswer(material);
    try {
      const server = { origin, apiKey, model, timeoutMs };
      return await answerWithModel(context, server, {
        userId: user.id,
        question,
        material,
        flightRecords,
      });
    } catch (error) {
      logger.warn({ err: error }, 'Model answer failed; answering from the notes');
      return composeAnswer(material);
    }
  };
}
