import {basename, dirname, extname} from 'node:path';

import {
  audioChapterSchema,
  audioParamsSchema,
  coverageParamsSchema,
  coverageSchema,
} from '../../logic/api/audio.js';
import {extentOf, recordedRanges} from '../../logic/audio/coverage.js';
import {chapterKey, isValidPlace} from '../../logic/bible/places.js';
import {ApiError} from '../errors.js';
import {createFileFacts} from './fileFacts.js';
import {createNarrator} from './narrator.js';
import {recordingsOf} from './recordings.js';

export default async function audioRoutes(app) {
  const narrator = createNarrator(app);
  const factsOf = createFileFacts();

  const coverageOf = async (id) => ({
    recorded: recordedRanges(await recordingsOf(app.settings, id).scan()),
    narrated: narrator.narrates(id),
  });

  async function locate(place) {
    const {translationId, book, chapter} = place;
    if (!isValidPlace(place)) {
      const message = `Book ${book} has no chapter ${chapter}.`;
      throw new ApiError(404, 'unknown_chapter', message);
    }
    const path = recordingsOf(app.settings, translationId).find(place);
    if (path) {
      return {path, synthetic: false};
    }
    if (!narrator.narrates(translationId)) {
      throw new ApiError(404, 'audio_unavailable', 'Audio not yet available.');
    }
    return {path: await narrator.narrate(place), synthetic: true};
  }

  app.bibles.setAudioCoverage(async (id) => extentOf(await coverageOf(id)));
  app.addHook('onClose', narrator.settle);

  app.get(
    '/audio/:translationId',
    {
      config: {access: 'public'},
      schema: {
        summary:
          'The recorded chapters, as ranges of verse ids, and whether a synthetic voice reads the rest',
        params: coverageParamsSchema,
        response: {200: coverageSchema},
      },
    },
    ({params}) => coverageOf(params.translationId),
  );

  app.get(
    '/audio/:translationId/:book/:chapter',
    {
      config: {access: 'paid'},
      schema: {
        summary: "A chapter's audio file: address, length, size and hash",
        params: audioParamsSchema,
        response: {200: audioChapterSchema},
      },
    },
    async ({params: place}) => {
      const {path, synthetic} = await locate(place);
      return {
        ...place,
        ...(await factsOf(path)),
        url: `/media/audio/${chapterKey(place)}`,
        format: extname(path).slice(1),
        synthetic,
      };
    },
  );

  app.get(
    '/media/audio/:translationId/:book/:chapter',
    {
      config: {access: 'paid'},
      schema: {
        summary: "A chapter's audio, whole or by `Range`",
        params: audioParamsSchema,
      },
    },
    async ({params: place}, reply) => {
      const {path} = await locate(place);
      // Keeps `no-store`: a shared cache must not hand out paid audio.
      return reply.sendFile(basename(path), dirname(path), {
        cacheControl: false,
      });
    },
  );
}
