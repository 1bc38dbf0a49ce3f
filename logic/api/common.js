import {z} from 'zod';

import {TRANSLATION_IDS} from '../bible/translations.js';
import {LOCALES, matchLocale} from '../localization/locales.js';

/**
 * Options for `.refine()`. The server answers a broken rule with this code and
 * message; the app shows its own wording for the code.
 */
export const rule = (code, message) => ({error: message, params: {code}});

/** `{field: code}` for each field of a form that breaks a rule. */
export function fieldErrors(schema, values) {
  const errors = {};
  for (const {path, params} of schema.safeParse(values).error?.issues ?? []) {
    errors[path[0]] ??= params?.code ?? 'invalid_request';
  }
  return errors;
}

export const noContentSchema = z.undefined();

/** Takes `fil`, `zh` or `pt-BR` as well, and gives one of our locales. */
export const languageSchema = z
  .string()
  .max(35)
  .refine(
    matchLocale,
    rule('unknown_language', `Choose a language from ${LOCALES.join(', ')}.`),
  )
  .transform(matchLocale);

export const languageQuerySchema = z.object({
  language: languageSchema.prefault('en'),
});

export const translationIdSchema = z.enum(TRANSLATION_IDS);

/** A whole number in a path or a query string. */
export const wholeNumberSchema = (min, max) =>
  z.coerce.number().int().min(min).max(max);

export const bookSchema = wholeNumberSchema(1, 66);

export const chapterSchema = wholeNumberSchema(1, 150);
