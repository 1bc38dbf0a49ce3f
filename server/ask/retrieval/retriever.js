import {openIndexFile} from '../../../content/ask/index/indexFile.js';
import {languageOf} from '../../../content/ask/index/text/terms.js';
import {gatherEvidence} from './evidence.js';
import {choosePassages} from './passages.js';
import {readQuery} from './query.js';
import {rankVerses} from './ranking.js';

/**
 * Opens the index that the step `ask/index` builds, and throws if it is absent.
 *
 * `retrieve` gives `{passages: [{range, score}], relevant, confidence}`, best
 * first and in KJV numbering. `hints` are `[{topics, ranges, weight}]`: English
 * headings and passages of a subject that the question is known to be about.
 */
export function openRetriever({contentDir}) {
  const index = openIndexFile(contentDir);

  function retrieve(question, locale, {hints = []} = {}) {
    const language = languageOf(locale);
    const query = readQuery(index, question, language, hints);
    if (query.own.length + query.english.length + hints.length === 0) {
      return {passages: [], relevant: false, confidence: 0};
    }
    const evidence = gatherEvidence(index, query, language, hints);
    const scores = rankVerses(index, evidence);
    const confidence =
      query.words.filter(({known}) => known).length / (query.words.length || 1);
    return {
      passages: choosePassages(scores, index.facts.bonds),
      relevant: hints.length > 0 || confidence > 0.5,
      confidence,
    };
  }

  return {retrieve, close: index.close};
}
