/**
 * What Ask searches. A collection is a list of documents `{parts, links, asks}`:
 * `parts[language]` holds `[text, weight]` pairs, `links` the verses that the
 * document points at, and `asks` what it asks for, if it is a question. A
 * collection without links has a document per verse.
 */
import {readSections, readWordings} from './readers/bibles.js';
import {readKeyPassages} from './readers/keyPassages.js';
import {readLibrary} from './readers/library.js';
import {readNaves} from './readers/naves.js';
import {
  readCrossReferences,
  readTopicScores,
  readTopicVotes,
  topicDocuments,
} from './readers/openBible.js';
import {
  readCommentary,
  readConfession,
  readQuestions,
} from './readers/studyAids.js';
import {askedFor} from './text/interrogatives.js';
import {VERSE_IDS} from './verseOrder.js';

const CONTEXT_WEIGHT = 0.3;
const LONGEST_SUBJECT_LINK = 8;

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

const toDocument = ({text, context, links}) => ({
  parts: mapValues(text, (words, language) => [
    [words, 1],
    [context?.[language] ?? '', CONTEXT_WEIGHT],
  ]),
  links,
  asks: askedFor(text.en ?? '', 'en'),
});

/** A language's translations are pooled, so that any one's wording is found. */
const verseDocument = (wording) => ({
  parts: mapValues(wording, (texts) =>
    texts.map((text) => [text, 1 / texts.length]),
  ),
});

/** Each verse described by the titles that it is listed under. */
function subjectDocuments(entries) {
  const documents = VERSE_IDS.map(() => ({parts: {en: []}}));
  for (const {text, links} of entries) {
    for (const {first, last, weight} of links) {
      const length = last - first + 1;
      if (length <= LONGEST_SUBJECT_LINK) {
        for (let place = first; place <= last; place++) {
          documents[place].parts.en.push([text.en, weight / Math.sqrt(length)]);
        }
      }
    }
  }
  return documents;
}

const readIfPresent = (source, read) => (source ? read(source) : []);

export async function readMaterial({sources, built, contentDir}) {
  const wordings = await readWordings(contentDir, built);
  const sections = built.includes('bibles/bsb')
    ? await readSections(contentDir)
    : [];
  const votes = readTopicVotes(sources['openbible-topic-votes']);
  const topics = topicDocuments(
    readTopicScores(sources['openbible-topic-scores']),
    votes,
  );
  const naves = readIfPresent(sources.naves, readNaves);
  const proofs = readIfPresent(
    sources['westminster-confession'],
    readConfession,
  );
  const linked = {
    topics,
    naves,
    sections,
    proofs,
    questions: readIfPresent(sources['translation-questions'], readQuestions),
    commentary: readIfPresent(sources.mhcc, readCommentary),
    library: readLibrary(),
    keyPassages: readKeyPassages(),
  };
  return {
    collections: {
      verses: wordings.map(verseDocument),
      subjects: subjectDocuments([...topics, ...naves]),
      ...mapValues(linked, (entries) => entries.map(toDocument)),
    },
    wordings,
    votes,
    crossReferences: readCrossReferences(sources['openbible-cross-references']),
  };
}
