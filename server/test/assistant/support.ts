import express from 'express';
import type { Request, RequestHandler } from 'express';
import { listenOnLoopback } from '../../../dev/server/listen';
import type { TestAccount } from '../support/testServer';

export const QUESTION = 'Do I need insurance?';

export function postQuestion(account: TestAccount, body: object = {}) {
  return account.api.post('/assistant').send({ text: QUESTION, ...body });
}

export async function getQuestionCount(account: TestAccount): Promise<number> {
  return (await account.api.get('/account')).body.usage.used.questions;
}

export function createReplyHandler(message: object, finishReason = 'stop'): RequestHandler {
  return (_request, response) =>
    response.json({ choices: [{ message, finish_reason: finishReason }] });
}

/** A chat-completions server on loopback. Tests replace `handler`. */
export async function startChatStandIn() {
  const state = { requests: [] as Request[], handler: createReplyHandler({ content: '' }) };
  const app = express().post('/v1/chat/completions', express.json(), (request, response, next) => {
    state.requests.push(request);
    return state.handler(request, response, next);
  });
  return Object.assign(state, await listenOnLoopback(app));
}
