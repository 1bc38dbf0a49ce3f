import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {
  dailyContentSchema,
  dailyParamsSchema,
  dailyQuerySchema,
  paintingParamsSchema,
} from '../../logic/api/daily.js';
import {readVerses} from '../../logic/bible/reading.js';
import {joinVerses} from '../../logic/bible/selection.js';
import {
  DEFAULT_TRANSLATION_IDS,
  findTranslation,
  TRANSLATIONS,
} from '../../logic/bible/translations.js';
import {scriptureOfDay} from '../../logic/daily/scripture.js';
import {ApiError} from '../errors.js';
import {KEEP_FOREVER} from '../http/files.js';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Where the wanted Bible isn't built: one in its language, or else any. */
function nearestTranslation(wantedId, bibles) {
  if (bibles.has(wantedId)) {
    return wantedId;
  }
  const {language} = findTranslation(wantedId);
  const built = TRANSLATIONS.filter(({id}) => bibles.has(id));
  const nearest = built.find((one) => one.language === language) ?? built[0];
  return nearest?.id ?? wantedId;
}

const paintingFields = (painting) => ({
  paintingTitle: painting?.title ?? null,
  paintingImageUrl: painting ? `/media/paintings/${painting.file}` : null,
  paintingCredit: painting?.credit ?? null,
  paintingShape: painting?.shape ?? null,
});

const readingsAsText = (readings) =>
  readings
    .flatMap(({epigraph, verseRef, paragraphs, credit}) => [
      [epigraph, verseRef].filter(Boolean).join(' '),
      ...paragraphs,
      credit,
    ])
    .join('\n\n');

export default async function dailyRoutes(app) {
  const {bibles, content} = app;

  app.get(
    '/daily/:monthDay',
    {
      config: {access: 'public'},
      schema: {
        summary: "A day's verse, painting, prayers and readings",
        params: dailyParamsSchema,
        querystring: dailyQuerySchema,
        response: {200: dailyContentSchema},
      },
    },
    async ({params: {monthDay}, query}) => {
      const day = content.require('daily/days.json', readJson)[monthDay];
      if (!day) {
        throw new ApiError(404, 'not_found', 'The calendar has no such day.');
      }
      const translationId = nearestTranslation(
        query.translationId ?? DEFAULT_TRANSLATION_IDS[query.language],
        bibles,
      );
      const bible = bibles.open(translationId);
      const scripture = await scriptureOfDay(day, translationId, (range) =>
        readVerses(bible, range),
      );
      const paintings = content.find('daily/paintings.json', readJson);
      return {
        ...day,
        ...scripture,
        ...paintingFields(paintings?.[day.paintingId]),
        date: monthDay,
        shortPrayer: day.shortPrayers[query.language],
        devotionalReading:
          readingsAsText(day.readings) ||
          joinVerses(scripture.passage, translationId),
      };
    },
  );

  app.get(
    '/media/paintings/:file',
    {
      config: {access: 'public'},
      schema: {
        summary: 'A painting at phone size, as JPEG',
        params: paintingParamsSchema,
      },
    },
    ({params: {file}}, reply) =>
      reply.sendFile(file, join(content.dir, 'daily/paintings'), KEEP_FOREVER),
  );
}
