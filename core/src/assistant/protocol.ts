import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, LANGUAGES, makeOptional } from '../records';
import { flightCheckSchema } from './flightCheck';

export const MAX_QUESTION_LENGTH = 1000;
/** How long a client waits for `POST /assistant`. The server's own timeouts add up to less. */
export const ASSISTANT_REQUEST_TIMEOUT_MS = 80_000;

/** The body of `POST /assistant`. */
export const assistantQuestionSchema = z.object({
  text: createTextSchema(MAX_QUESTION_LENGTH).min(1),
  flightId: makeOptional(idSchema),
  /** A repeated `id` gets the stored answer and is not counted again. */
  id: idSchema.optional(),
  /** Used when `text` does not reveal its language. Defaults to the account's. */
  language: z.enum(LANGUAGES).optional(),
});
export type AssistantQuestion = z.output<typeof assistantQuestionSchema>;

const assistantAnswerSchema = z.object({
  /** The whole answer as plain text. The other fields are its parts. */
  text: z.string(),
  /** `none`: neither the notes nor the model had an answer, and the question was not counted. */
  origin: z.enum(['model', 'notes', 'none']),
  passages: z.array(z.object({ title: z.string().nullable(), text: z.string() })),
  sources: z.array(z.string()),
  flightCheck: flightCheckSchema.nullable(),
});
export type AssistantAnswer = z.output<typeof assistantAnswerSchema>;

/** A question with its answer: the response of `POST /assistant`. */
export const assistantExchangeSchema = assistantAnswerSchema.extend({
  id: idSchema,
  question: z.string(),
  flightId: idSchema.nullable(),
  at: instantSchema,
});
export type AssistantExchange = z.output<typeof assistantExchangeSchema>;

/** The response of `GET /assistant/history`, newest first. Pass `nextCursor` as `before`. */
export const assistantHistoryPageSchema = z.object({
  exchanges: z.array(assistantExchangeSchema),
  nextCursor: z.int().nullable(),
});
export type AssistantHistoryPage = z.output<typeof assistantHistoryPageSchema>;
