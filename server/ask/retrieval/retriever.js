import {openIndexFile} from '../../../content/ask/index/indexFile.js';
import {languageOf} from '../../../content/ask/index/text/terms.js';
import {openGlossary} from './glossary.js';
import {matchConcepts} from './matching.js';
import {choosePassages} from './passages.js';
import {buildQuery} from './query.js';
import {rankVerses} from './ranking.js';
import {confidenceIn, LEAST_CONFIDENCE} from './relevance.js';
import {readWords} from './words.js';

/**
 * Opens the index that the step `ask/index` builds, and throws if it is absent.
 *
 * `retrieve` gives `{passages: [{range, score}], relevant, confidence}`, best
 * first and in KJV numbering. `hints` are `[{topics, ranges, weight}]`: English
 * headings and passages of a subject that the question is known to be about.
 */
export function openRetriever({contentDir}) {
  const index = openIndexFile(contentDir);
  const cutByGlossary = openGlossary();

  function retrieve(question, locale, {hints = []} = {}) {
    const language = languageOf(locale);
    const words = readWords({index, cutByGlossary}, question, language);
    const {asked, concepts} = buildQuery(index, words, language, hints);
    if (concepts.length + hints.length === 0) {
      return {passages: [], relevant: false, confidence: 0};
    }
    const tallies = matchConcepts(index, concepts, language);
    const scores = rankVerses(index, tallies, hints);
    const confidence = confidenceIn(question, asked, hints);
    return {
      passages: choosePassages(scores, index.facts.bonds),
      relevant: confidence >= LEAST_CONFIDENCE,
      confidence,
    };
  }

  return {retrieve, close: index.close};
}
