import {z} from 'zod';

import {isLongerThan} from '../characters.js';
import {FEELINGS, MAX_NOTE_LENGTH} from '../pray/rules.js';
import {languageSchema, rule} from './common.js';

export const prayerParamsSchema = z.object({id: z.string().max(100)});

const prayerSummarySchema = z.object({
  id: z.string(),
  theme: z.string(),
  reference: z.string(),
  freeTier: z.boolean(),
});

export const prayerListSchema = z.array(prayerSummarySchema);

export const writtenPrayerSchema = prayerSummarySchema.extend({
  text: z.string(),
});

export const openedPrayersSchema = z.object({opened: z.array(z.string())});

export const createPrayerSchema = z.object({
  feeling: z
    .string()
    .trim()
    .toLowerCase()
    .refine(
      (feeling) => FEELINGS.includes(feeling),
      rule('unknown_feeling', `Choose a feeling from ${FEELINGS.join(', ')}.`),
    ),
  note: z
    .string()
    // PostgreSQL can't store NUL.
    .overwrite((note) => note.replace(/[^\P{Cc}\n]/gu, ' ').trim())
    .refine(
      (note) => !isLongerThan(note, MAX_NOTE_LENGTH),
      rule(
        'prayer_note_too_long',
        `A note can have up to ${MAX_NOTE_LENGTH} characters.`,
      ),
    )
    .nullish(),
  language: languageSchema.prefault('en'),
});

/** `library` is the set prayer for the feeling. `psalm` is a KJV reference. */
export const createdPrayerSchema = z.object({
  id: z.string(),
  feeling: z.enum(FEELINGS),
  text: z.string(),
  psalm: z.string(),
  source: z.enum(['model', 'library']),
  care: z.boolean(),
  remaining: z.int(),
});
