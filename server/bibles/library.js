import {readFileSync} from 'node:fs';

import {findTranslation, TRANSLATIONS} from '../../logic/bible/translations.js';
import {isDamagedFile} from '../database/faults.js';
import {ApiError} from '../errors.js';
import {createThread} from '../threads.js';
import {openForServing} from './openForServing.js';

const SEARCH_WORKER = new URL('./searchWorker.js', import.meta.url);

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function damaged(id, cause) {
  const message = `The server's copy of ${id} is damaged. Restarting the server rebuilds it.`;
  return Object.assign(new ApiError(503, 'bible_damaged', message), {cause});
}

const explainDamage = (id) => (error) => {
  throw isDamagedFile(error) ? damaged(id, error) : error;
};

function openChecked(id, path) {
  try {
    const bible = openForServing(path);
    return {
      ...bible,
      all: (sql, params) => bible.all(sql, params).catch(explainDamage(id)),
    };
  } catch (error) {
    throw damaged(id, error);
  }
}

/** The translations that are built, each opened when it is first read. */
export function createBibleLibrary(content) {
  const searching = createThread(SEARCH_WORKER, content.dir);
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

  /** A database handle for the functions of logic/bible. */
  function open(id) {
    const bible =
      findTranslation(id) &&
      content.find(`bibles/${id}.db`, (path) => openChecked(id, path));
    if (!bible) {
      throw unavailable(id);
    }
    return bible;
  }

  return {
    has,
    open,
    close: searching.close,

    /** `searchBible` in a thread of its own, so that it holds up no reading. */
    async search(id, query, page) {
      open(id);
      return searching
        .run({id, query, page})
        .then(JSON.parse, explainDamage(id));
    },

    list: () =>
      Promise.all(
        TRANSLATIONS.filter(({id}) => has(id)).map(async (translation) => {
          const {formatVersion, sizeBytes, sha256} = describe(translation.id);
          const hasAudio = await audioCoverage(translation.id);
          return {...translation, formatVersion, sizeBytes, sha256, hasAudio};
        }),
      ),

    /** `coverage(id)` gives or resolves `full`, `partial` or `none`. */
    setAudioCoverage(coverage) {
      audioCoverage = coverage;
    },
  };
}
