import {openIndexFile} from '../../../content/ask/index/indexFile.js';
import {askedFor} from '../../../content/ask/index/text/interrogatives.js';
import {restoreSpacing} from '../../../content/ask/index/text/koreanSpacing.js';
import {languageOf} from '../../../content/ask/index/text/terms.js';
import {gatherEvidence, isDirect} from './evidence.js';
import {openExamples} from './examples.js';
import {openGlossary} from './glossary.js';
import {isKinHint} from './kin.js';
import {matchConcepts} from './matching.js';
import {choosePassages} from './passages.js';
import {buildQuery, titledRanges} from './query.js';
import {openQuoting} from './quoting.js';
import {rankVerses} from './ranking.js';
import {confidenceIn, LEAST_CONFIDENCE} from './relevance.js';
import {recycleScores} from './scores.js';
import {readSignals} from './signals.js';
import {readWords} from './words.js';

const NOTHING = {passages: [], titled: [], relevant: false, confidence: 0};

/**
 * Opens the index that the step `ask/index` builds, and throws if it is absent.
 *
 * `retrieve` gives `{passages: [{range, score, isDirect}], titled, relevant,
 * confidence}`, best first and in KJV numbering. `isDirect` marks a passage
 * that is known by the question's very words or quoted in it, and `titled`
 * holds those that it calls by name, as "the Beatitudes". `isCited` says
 * that it asks about a verse's wording.
 *
 * `hints` are `[{topics, ranges, weight}]`: English headings and passages of a
 * subject that the question is known to be about. `isPersonal` says that the
 * asker speaks of themselves, `isStory` that a well-known Bible name occurs,
 * and `mayBeErrand` that a word such as "hotel" stands beside it.
 *
 * `respace` gives a text back with the spaces that its Korean lacks.
 */
export function openRetriever({contentDir}) {
  const index = openIndexFile(contentDir);
  const cutByGlossary = openGlossary();
  const weighWording = openExamples();
  const findQuoted = openQuoting(index);

  function retrieve(
    question,
    locale,
    {
      hints: named = [],
      isPersonal = false,
      isStory = false,
      mayBeErrand = false,
    } = {},
  ) {
    const hints = named.filter((hint) => !(isPersonal && isKinHint(hint)));
    const language = languageOf(locale);
    const words = readWords({index, cutByGlossary}, question, language);
    const {asked, concepts} = buildQuery(index, words, {
      language,
      hints,
      isPersonal,
    });
    if (concepts.length + hints.length === 0) {
      return NOTHING;
    }
    recycleScores();
    const tallies = matchConcepts(index, concepts);
    const asks = askedFor(question, language);
    const quoted = findQuoted(question, language, tallies.verses.matched);
    const evidence = gatherEvidence(index, tallies, {
      hints,
      concepts,
      asks,
      quoted,
    });
    const isOwnTrouble = isPersonal && !quoted.isCited;
    const scores = rankVerses(evidence, concepts, isOwnTrouble);
    const passages = choosePassages(scores, index.facts.bonds).map(
      ({range, score, place}) => ({
        range,
        score,
        isDirect: isDirect(evidence, place, isOwnTrouble),
      }),
    );
    const confidence = confidenceIn({
      ...readSignals({question, asked, hints: named, evidence}),
      wording: weighWording(question, language),
      quotesVerse: Math.min(1, quoted.length),
      isPersonal,
      isStory,
      mayBeErrand,
    });
    return {
      passages,
      isCited: quoted.isCited,
      titled: titledRanges(concepts),
      relevant: confidence >= LEAST_CONFIDENCE,
      confidence,
    };
  }

  return {
    retrieve,
    respace: (text) => restoreSpacing(text, index.spacingWeight),
    close: index.close,
  };
}
