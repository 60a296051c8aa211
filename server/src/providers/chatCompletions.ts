import { z } from 'zod';
import { fetchJson } from './request';

/** Leaves room for the tokens that a reasoning model spends before its answer. */
const MAX_OUTPUT_TOKENS = 2000;
const TEMPERATURE = 0.2;
/** Some chat templates put the opening tag in the prompt, so only the closing one is returned. */
const INLINE_REASONING = /^.*<\/think>|<think>.*$/gis;

export interface ChatServer {
  /** With or without the trailing `/v1`. */
  origin: string;
  apiKey?: string;
  model?: string;
  timeoutMs: number;
}

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Resolves to the reply without its reasoning. Rejects if the reply is empty or truncated. */
export async function fetchChatCompletion(
  { origin, apiKey, model, timeoutMs }: ChatServer,
  messages: ChatMessage[],
): Promise<string> {
  const body = await fetchJson(`${origin.replace(/\/v1$/, '')}/v1/chat/completions`, {
    method: 'POST',
    signal: AbortSignal.timeout(timeoutMs),
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({
      model,
      messages,
      max_tokens: MAX_OUTPUT_TOKENS,
      temperature: TEMPERATURE,
      stream: false,
    }),
  });
  const [choice] = completionSchema.parse(body).choices;
  if (choice.finish_reason === 'length') throw new Error('The completion reached max_tokens');
  const content = choice.message.content?.replace(INLINE_REASONING, '').trim();
  if (!content) throw new Error('The completion has no content');
  return content;
}
