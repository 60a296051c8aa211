import {
  ASSISTANT_REQUEST_TIMEOUT_MS,
  assistantExchangeSchema,
  assistantHistoryPageSchema,
} from '@vencejo/core';
import type { AssistantExchange, AssistantHistoryPage, AssistantQuestion } from '@vencejo/core';
import type { ApiClient } from './client';

export function postQuestion(
  api: ApiClient,
  question: AssistantQuestion,
): Promise<AssistantExchange> {
  return api.requestJson(assistantExchangeSchema, {
    method: 'POST',
    url: '/assistant',
    data: question,
    timeout: ASSISTANT_REQUEST_TIMEOUT_MS,
  });
}

export function fetchHistoryPage(
  api: ApiClient,
  before: number | null,
  signal: AbortSignal,
): Promise<AssistantHistoryPage> {
  return api.requestJson(assistantHistoryPageSchema, {
    url: '/assistant/history',
    params: { before },
    signal,
  });
}
