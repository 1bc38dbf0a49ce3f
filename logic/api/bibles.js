import {z} from 'zod';

import {isQueryTooLong, MAX_QUERY_LENGTH} from '../search/query.js';
import {
  bookSchema,
  chapterSchema,
  languageSchema,
  rule,
  wholeNumberSchema,
} from './common.js';

const MAX_SEARCH_RESULTS = 100;
const MAX_PASSAGE_CHAPTERS = 10;

export const translationsSchema = z.array(
  z.object({
    id: z.string(),
    language: z.string(),
    name: z.string(),
    script: z.enum(['latin', 'hangul', 'hans', 'hant']),
    hasAudio: z.enum(['full', 'partial', 'none']),
    formatVersion: z.int(),
    sizeBytes: z.int(),
    sha256: z.string(),
    licence: z.string(),
    attribution: z.string(),
  }),
);

export const bibleParamsSchema = z.object({id: z.string()});

export const chapterParamsSchema = bibleParamsSchema.extend({
  book: bookSchema,
  chapter: chapterSchema,
});

export const chapterQuerySchema = z.object({
  layout: z.stringbool().default(false),
});

const verseSchema = z.object({
  verse: z.int(),
  endVerse: z.int().optional(),
  text: z.string(),
});

const placedVerseSchema = z.object({
  book: z.int(),
  chapter: z.int(),
  ...verseSchema.shape,
});

const blockSchema = z.looseObject({
  type: z.string(),
  spans: z.array(z.looseObject({})),
});

export const chapterReplySchema = z.object({
  book: z.int(),
  chapter: z.int(),
  verses: z.array(verseSchema),
  omitted: z.array(z.int()).optional(),
  blocks: z.array(blockSchema).optional(),
});

const verseIdSchema = wholeNumberSchema(1_001_000, 66_999_999);

export const passageQuerySchema = z
  .object({start: verseIdSchema, end: verseIdSchema})
  .refine(({start, end}) => start <= end, 'The end comes before the start.')
  .refine(
    ({start, end}) => end - start < MAX_PASSAGE_CHAPTERS * 1000,
    rule(
      'passage_too_long',
      `A passage spans at most ${MAX_PASSAGE_CHAPTERS} chapters of one book.`,
    ),
  );

export const passageReplySchema = z.object({
  verses: z.array(placedVerseSchema),
});

export const searchQuerySchema = z.object({
  q: z
    .string()
    .refine(
      (query) => !isQueryTooLong(query),
      rule(
        'query_too_long',
        `A search has at most ${MAX_QUERY_LENGTH} characters.`,
      ),
    )
    .default(''),
  offset: wholeNumberSchema(0, 1_000_000).default(0),
  limit: wholeNumberSchema(0, MAX_SEARCH_RESULTS).default(50),
  firstBook: bookSchema.default(1),
  lastBook: bookSchema.default(66),
  language: languageSchema.prefault('en'),
});

export const searchReplySchema = z.object({
  total: z.int(),
  results: z.array(
    placedVerseSchema.extend({matches: z.array(z.tuple([z.int(), z.int()]))}),
  ),
  references: z.array(z.string()),
});
