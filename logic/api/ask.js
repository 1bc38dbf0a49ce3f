import {z} from 'zod';

import {
  isBlankQuestion,
  isQuestionTooLong,
  MAX_QUESTION_LENGTH,
} from '../ask/question.js';
import {LOCALES} from '../localization/locales.js';
import {languageSchema, rule, translationIdSchema} from './common.js';

export const MAX_REPORT_REASON_LENGTH = 1000;

/** PostgreSQL can't store NUL, and no other control character is meant either. */
const typedText = z
  .string()
  .overwrite((text) => text.replace(/[^\P{Cc}\n]/gu, ' ').trim());

export const askRequestSchema = z.object({
  question: typedText
    .refine(
      (text) => !isBlankQuestion(text),
      rule('question_empty', 'Type a question.'),
    )
    .refine(
      (text) => !isQuestionTooLong(text),
      rule(
        'question_too_long',
        `A question can have up to ${MAX_QUESTION_LENGTH} characters.`,
      ),
    ),
  language: languageSchema.prefault('en'),
  translationId: translationIdSchema.nullish(),
  requestId: z
    .string()
    .regex(/^[!-~]{1,100}$/)
    .nullish(),
});

const sourceSchema = z.enum(['model', 'library']);

/** A run of prose. With `reference`, it is a link to that KJV passage. */
const partSchema = z.object({
  text: z.string(),
  reference: z.string().optional(),
});

export const savedAnswerSchema = z.object({
  id: z.string(),
  question: z.string(),
  answer: z.string(),
  answerParts: z.array(partSchema),
  references: z.array(z.string()),
  passages: z.array(z.object({reference: z.string(), text: z.string()})),
  traditionsNote: z.string().nullable(),
  traditionsParts: z.array(partSchema).nullable(),
  source: sourceSchema,
  care: z.boolean(),
  language: z.enum(LOCALES),
  translationId: translationIdSchema,
  createdAt: z.iso.datetime(),
});

export const askReplySchema = z.union([
  savedAnswerSchema.extend({remaining: z.int()}),
  z.object({answer: z.null(), remaining: z.int(), care: z.boolean()}),
]);

export const askStatusSchema = z.object({
  remaining: z.int(),
  limit: z.int(),
  source: sourceSchema,
  providerName: z.string().nullable(),
});

export const askHistoryQuerySchema = z.object({
  before: z.string().max(100).optional(),
});

/** Newest first. `next` is the `before` of the following page. */
export const askHistorySchema = z.object({
  answers: z.array(savedAnswerSchema),
  next: z.string().nullable(),
});

export const answerParamsSchema = z.object({id: z.uuid()});

export const reportSchema = z.object({
  kind: z.enum(['answer', 'prayer']),
  id: z.uuid(),
  reason: typedText.max(MAX_REPORT_REASON_LENGTH).nullish(),
});
