import {readFileSync} from 'node:fs';

import {openBibleFile} from '../../content/bibles/openBibleFile.js';
import {findTranslation, TRANSLATIONS} from '../../logic/bible/translations.js';
import {isDamagedFile} from '../database/faults.js';
import {ApiError} from '../errors.js';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function damaged(id, cause) {
  const message = `The server's copy of ${id} is damaged. Restarting the server rebuilds it.`;
  return Object.assign(new ApiError(503, 'bible_damaged', message), {cause});
}

function openChecked(id, path) {
  try {
    const bible = openBibleFile(path);
    return {
      ...bible,
      async all(sql, params) {
        try {
          return await bible.all(sql, params);
        } catch (error) {
          throw isDamagedFile(error) ? damaged(id, error) : error;
        }
      },
    };
  } catch (error) {
    throw damaged(id, error);
  }
}

/** The translations that are built, each opened when it is first read. */
export function createBibleLibrary(content) {
  let audioCoverage = () => 'none';

  const describe = (id) =>
    findTranslation(id) && content.find(`bibles/${id}.json`, readJson);

  function unavailable(id) {
    return findTranslation(id)
      ? new ApiError(
          404,
          'translation_unavailable',
          `This server couldn't fetch the source of ${id}.`,
        )
      : new ApiError(404, 'unknown_translation', 'No translation has this id.');
  }

  const has = (id) => Boolean(describe(id));

  return {
    has,

    /** A database handle for the functions of logic/bible and logic/search. */
    open(id) {
      const bible =
        findTranslation(id) &&
        content.find(`bibles/${id}.db`, (path) => openChecked(id, path));
      if (!bible) {
        throw unavailable(id);
      }
      return bible;
    },

    list: () =>
      Promise.all(
        TRANSLATIONS.filter(({id}) => has(id)).map(async (translation) => {
          const {sizeBytes, sha256} = describe(translation.id);
          const hasAudio = await audioCoverage(translation.id);
          return {...translation, sizeBytes, sha256, hasAudio};
        }),
      ),

    /** `coverage(id)` gives or resolves `full`, `partial` or `none`. */
    setAudioCoverage(coverage) {
      audioCoverage = coverage;
    },
  };
}
