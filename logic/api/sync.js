import {z} from 'zod';

import {TRANSLATION_IDS} from '../bible/translations.js';
import {ENTRY_KINDS, MAX_LENGTHS, isTooLong} from '../journal/entry.js';
import {
  HIGHLIGHT_COLORS,
  MARK_KINDS,
  MAX_NOTE_LENGTH,
  isNoteTooLong,
} from '../marks/mark.js';
import {fromWire} from '../references/wire.js';
import {COLLECTION_NAMES, MAX_BATCH_RECORDS} from '../sync/collections.js';
import {MAX_VERSION_DEVICES} from '../sync/versions.js';
import {rule} from './common.js';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const timeSchema = z.iso.datetime({offset: true});
const versionSchema = z
  .array(z.tuple([idSchema, z.int().positive()]))
  .max(MAX_VERSION_DEVICES);

const tooLong = (field, limit) =>
  rule('text_too_long', `${field} has at most ${limit} characters.`);

const entryText = (field) =>
  z
    .string()
    .refine(
      (text) => !isTooLong(field, text),
      tooLong(field, MAX_LENGTHS[field]),
    )
    .default('');

const record = (id, shape) =>
  z.object({
    id,
    ...shape,
    updatedAt: timeSchema,
    deleted: z.boolean().default(false),
    editVersion: versionSchema.min(1).optional(),
  });

const setMember = (id) => record(id, {}).omit({deleted: true});

/** What a record must be for the server to take it, by collection. */
export const pushedRecordSchemas = {
  journal: record(idSchema, {
    kind: z.enum(ENTRY_KINDS),
    title: entryText('title'),
    body: entryText('body'),
    answered: z.boolean().default(false),
    createdAt: timeSchema.optional(),
  }),
  marks: record(idSchema, {
    translationId: z.enum(TRANSLATION_IDS),
    verseRef: z
      .string()
      .max(60, {abort: true})
      .refine(fromWire, 'Give one passage in English, such as John 10:11.'),
    kind: z.enum(MARK_KINDS),
    color: z.enum(HIGHLIGHT_COLORS).nullable().default(null),
    noteText: z
      .string()
      .refine(
        (text) => !isNoteTooLong(text),
        tooLong('noteText', MAX_NOTE_LENGTH),
      )
      .nullable()
      .default(null),
  }),
  recovered: record(idSchema, {
    source: z.enum(['journal', 'marks']),
    kind: z.enum(ENTRY_KINDS).optional(),
    title: entryText('title'),
    body: entryText('body'),
  }),
  activeDays: setMember(z.iso.date()),
  planDays: setMember(z.string().regex(/^[\w-]{1,64}\/[1-7]$/)),
  streakChoices: setMember(z.string().regex(/^\d{1,15}\/(hidden|shown)$/)),
};

const perCollection = (schema) =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, schema]));

const cursorSchema = z
  .string()
  .refine(
    (cursor) => /^\d{1,16}$/.test(cursor),
    rule('invalid_cursor', 'Send null, or the cursor of the last reply.'),
  );

// Records are checked one by one later, so that a bad one is refused alone.
export const syncRequestSchema = z
  .object({
    cursor: cursorSchema.nullish(),
    expectedUserId: z.string().optional(),
    ...perCollection(z.array(z.unknown()).default([])),
  })
  .refine(
    (request) =>
      COLLECTION_NAMES.reduce((sum, name) => sum + request[name].length, 0) <=
      MAX_BATCH_RECORDS,
    rule('batch_too_large', `Send at most ${MAX_BATCH_RECORDS} records.`),
  );

const pulledRecordSchema = z.looseObject({
  id: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});

export const syncReplySchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  // The server was restored from a backup that is older than the cursor.
  resend: z.literal(true).optional(),
  ...perCollection(z.array(pulledRecordSchema)),
  refused: z.array(
    z.object({
      collection: z.enum(COLLECTION_NAMES),
      id: z.string().nullable(),
      code: z.string(),
      message: z.string(),
    }),
  ),
});
