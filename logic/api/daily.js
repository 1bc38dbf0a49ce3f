import {z} from 'zod';

import {LOCALES} from '../localization/locales.js';
import {languageQuerySchema, translationIdSchema} from './common.js';

export const dailyParamsSchema = z.object({
  monthDay: z.string().regex(/^\d\d-\d\d$/, 'Use MM-DD, as in 12-25.'),
});

export const dailyQuerySchema = languageQuerySchema.extend({
  translationId: translationIdSchema.optional(),
});

export const paintingParamsSchema = z.object({
  file: z.string().regex(/^[0-9a-f]+\.jpg$/, 'This is no painting’s name.'),
});

const readingSchema = z.object({
  period: z.enum(['morning', 'evening']),
  verseRef: z.string(),
  epigraph: z.string().nullable(),
  paragraphs: z.array(z.string()),
  references: z.string().optional(),
  credit: z.string(),
});

/** What the app keeps of a day. */
export const daySchema = z.object({
  verseRef: z.string(),
  passageRef: z.string(),
  translationId: translationIdSchema,
  verseText: z.string(),
  passage: z.array(
    z.object({verse: z.int(), endVerse: z.int().optional(), text: z.string()}),
  ),
  paintingTitle: z.string().nullable(),
  paintingImageUrl: z.string().nullable(),
  paintingCredit: z.string().nullable(),
  paintingShape: z
    .object({width: z.int(), height: z.int(), color: z.string()})
    .nullable(),
  shortPrayers: z.record(z.enum(LOCALES), z.string()),
  readings: z.array(readingSchema),
  devotionalPrayer: z.string(),
});

export const dailyContentSchema = daySchema.extend({
  date: z.string(),
  shortPrayer: z.string(),
  devotionalReading: z.string(),
});
