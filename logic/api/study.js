import {z} from 'zod';

import {bookSchema, chapterSchema, translationIdSchema} from './common.js';

/** Stands for the missing word in the second line of a question. */
export const QUIZ_GAP = '_____';

/** Divides the grammar of a word's parts, each a key of `grammarNotes`. */
export const GRAMMAR_JOINER = ' + ';

export const studyParamsSchema = z.object({
  book: bookSchema,
  chapter: chapterSchema,
});

export const studyQuerySchema = z.object({
  translationId: translationIdSchema.default('bsb'),
});

const spanSchema = z.object({
  text: z.string(),
  reference: z.string().optional(),
});

const sectionSchema = z.object({
  verse: z.int(),
  endVerse: z.int(),
  title: z.string().optional(),
  paragraphs: z.array(z.array(spanSchema)),
});

/** A psalm's title is verse 0. What the sources don't give is left empty. */
const wordSchema = z.object({
  verseRef: z.string(),
  verse: z.int(),
  position: z.int(),
  original: z.string(),
  transliteration: z.string(),
  gloss: z.string(),
  grammar: z.string(),
  lemma: z.string(),
  lemmaGloss: z.string(),
  strong: z.string(),
});

const questionSchema = z.object({
  q: z.string(),
  options: z.array(z.string()).length(4),
  answerIndex: z.int().min(0).max(3),
  reference: z.string(),
  source: z.enum(['published', 'text']),
});

const creditsSchema = z.array(z.string());

export const studyChapterSchema = z.object({
  translationId: translationIdSchema,
  book: z.int(),
  chapter: z.int(),
  commentary: z.string(),
  sections: z.array(sectionSchema),
  words: z.array(wordSchema),
  grammarNotes: z.record(z.string(), z.string()),
  quiz: z.array(questionSchema),
  credits: z.object({
    commentary: creditsSchema,
    words: creditsSchema,
    quiz: creditsSchema,
  }),
});
