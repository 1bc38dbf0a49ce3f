import {join} from 'node:path';

import {
  bibleParamsSchema,
  chapterParamsSchema,
  chapterQuerySchema,
  chapterReplySchema,
  passageQuerySchema,
  passageReplySchema,
  searchQuerySchema,
  searchReplySchema,
  translationsSchema,
} from '../../logic/api/bibles.js';
import {toKjv} from '../../logic/bible/numbering.js';
import {readChapter, readVerses} from '../../logic/bible/reading.js';
import {
  findTranslation,
  TRANSLATION_IDS,
} from '../../logic/bible/translations.js';
import {chapterRange} from '../../logic/bible/verseIds.js';
import {parseReference} from '../../logic/references/parse.js';
import {toWire} from '../../logic/references/wire.js';
import {ApiError} from '../errors.js';

const open = (schema) => ({config: {access: 'public'}, schema});

/** What `query` means if it reads as a reference, in KJV numbering. */
function referencesIn(query, translationId, language) {
  const locales = [findTranslation(translationId).locale, language, 'en'];
  const {ranges = []} = parseReference(query, {locales, translationId}) ?? {};
  return ranges.map((range) => toWire(toKjv(translationId, range)));
}

export default async function bibleRoutes(app) {
  const {bibles, content} = app;

  // Starts the search thread ahead of the first reader.
  app.addHook('onListen', async () => {
    const built = TRANSLATION_IDS.find(bibles.has);
    await (built && bibles.search(built, 'love'));
  });

  app.get(
    '/translations',
    open({
      summary: 'The translations that this server has built',
      response: {200: translationsSchema},
    }),
    () => bibles.list(),
  );

  app.get(
    '/bibles/:id',
    open({
      summary: "A translation's SQLite file, whole or by `Range`",
      params: bibleParamsSchema,
    }),
    async ({params: {id}}, reply) => {
      bibles.open(id);
      return reply.sendFile(`${id}.db`, join(content.dir, 'bibles'));
    },
  );

  app.get(
    '/bibles/:id/:book/:chapter',
    open({
      summary:
        "A chapter in the translation's own numbering; `layout` adds `omitted` and `blocks`",
      params: chapterParamsSchema,
      querystring: chapterQuerySchema,
      response: {200: chapterReplySchema},
    }),
    async ({params: {id, book, chapter}, query: {layout}}) => {
      const bible = bibles.open(id);
      const found = layout
        ? await readChapter(bible, book, chapter)
        : {verses: await readVerses(bible, chapterRange(book, chapter))};
      if (!found?.verses.length) {
        const message = `Book ${book} has no chapter ${chapter}.`;
        throw new ApiError(404, 'unknown_chapter', message);
      }
      return {book, chapter, ...found};
    },
  );

  app.get(
    '/bibles/:id/passage',
    open({
      summary:
        "The verses between two ids (`bbcccvvv`) in the translation's own numbering",
      params: bibleParamsSchema,
      querystring: passageQuerySchema,
      response: {200: passageReplySchema},
    }),
    async ({params: {id}, query}) => ({
      verses: await readVerses(bibles.open(id), query),
    }),
  );

  app.get(
    '/bibles/:id/search',
    open({
      summary: 'Verses that match `q`, and what `q` means as a reference',
      params: bibleParamsSchema,
      querystring: searchQuerySchema,
      response: {200: searchReplySchema},
    }),
    async ({params: {id}, query}) => {
      const {q, offset, limit, firstBook, lastBook, language} = query;
      const found = await bibles.search(id, q, {
        offset,
        limit,
        books: [firstBook, lastBook],
      });
      return {...found, references: referencesIn(q, id, language)};
    },
  );
}
