import {z} from 'zod';

import {bookSchema, chapterSchema, translationIdSchema} from './common.js';

export const AUDIO_FORMATS = ['mp3', 'm4a', 'ogg', 'flac', 'wav'];

export const coverageParamsSchema = z.object({
  translationId: translationIdSchema,
});

export const audioParamsSchema = coverageParamsSchema.extend({
  book: bookSchema,
  chapter: chapterSchema,
});

export const coverageSchema = z.object({
  recorded: z.array(z.object({start: z.int(), end: z.int()})),
  narrated: z.boolean(),
});

export const audioChapterSchema = z.object({
  translationId: z.string(),
  book: z.int(),
  chapter: z.int(),
  url: z.string().startsWith('/'),
  format: z.enum(AUDIO_FORMATS),
  durationSec: z.int(),
  sizeBytes: z.int(),
  sha256: z.string(),
  synthetic: z.boolean(),
});
