import {loadExamples} from '../examples.js';
import {readMaterial} from './collections.js';
import {learnEchoes} from './echoes.js';
import {createIndexFile} from './indexFile.js';
import {learnLexicon} from './lexicon.js';
import {findNames} from './names.js';
import {invert} from './postings.js';
import {learnSpacing} from './text/koreanSpacing.js';
import {phrasingOf, unitsOf} from './text/phrasing.js';
import {LANGUAGES} from './text/terms.js';
import {verseFacts} from './verseFacts.js';
import {Vocabulary} from './Vocabulary.js';

/** These repeat other collections' words, or run too long to count as one. */
const NO_BEARING_ON_RARITY = ['subjects', 'commentary'];

function countLanguage(collections, language) {
  const vocabulary = new Vocabulary(language);
  const counted = {};
  for (const [name, documents] of Object.entries(collections)) {
    counted[name] = documents.map(({parts}) =>
      parts[language] ? vocabulary.count(parts[language]) : null,
    );
    if (!NO_BEARING_ON_RARITY.includes(name)) {
      counted[name].forEach((one) => one && vocabulary.observe(one));
    }
  }
  return {vocabulary, counted};
}

const alignedPairs = (own, english) =>
  Object.entries(own.counted).flatMap(([name, documents]) =>
    documents
      .map((foreign, at) => ({foreign, english: english.counted[name][at]}))
      .filter((pair) => pair.foreign && pair.english),
  );

function writeLanguage(file, own, english) {
  const {vocabulary, counted} = own;
  const {language, terms} = vocabulary;
  const englishTerms = english.vocabulary.terms;
  const lexicon = learnLexicon(
    own === english ? [] : alignedPairs(own, english),
    englishTerms.length,
  );
  terms.forEach((term, id) =>
    file.addTerm(language, term, {
      rarity: vocabulary.rarity(id),
      uses: vocabulary.documentCounts[id],
      echo: own === english ? english.echoOf(id) : null,
      isName: own === english && english.names.has(term),
      english: (lexicon.get(id) ?? []).map(([meaning, chance]) => [
        englishTerms[meaning],
        Number(chance.toFixed(2)),
      ]),
    }),
  );
  for (const [name, documents] of Object.entries(counted)) {
    for (const [id, posting] of invert(documents, vocabulary)) {
      file.addPosting(language, terms[id], name, posting);
    }
  }
}

/** A verse's translations into one language share a row, a line each. */
function writePhrasings(file, wordings) {
  wordings.forEach((byLanguage, place) => {
    for (const [language, texts] of Object.entries(byLanguage)) {
      const lines = texts.map((text) =>
        phrasingOf(unitsOf(text, language), language),
      );
      file.addPhrasing(language, place, [...new Set(lines)].join('\n'));
    }
  });
}

/** Scripture for its names, and then our own writing for today's endings. */
const koreanTexts = ({verses, library}) => [
  ...[...verses, ...library].flatMap(({parts}) => parts.ko?.[0][0] ?? []),
  ...loadExamples().flatMap(({locale, text}) => (locale === 'ko' ? text : [])),
];

export default async function buildIndex({outDir, ...inputs}) {
  if (inputs.built.length === 0) {
    throw new Error('no Bible is built');
  }
  const material = await readMaterial(inputs);
  const {collections} = material;
  const file = createIndexFile(outDir);

  const english = {
    ...countLanguage(collections, 'en'),
    names: findNames(material.wordings),
  };
  english.echoOf = learnEchoes(collections.questions, english.counted);
  for (const language of LANGUAGES) {
    const own =
      language === 'en' ? english : countLanguage(collections, language);
    writeLanguage(file, own, english);
  }
  for (const [name, documents] of Object.entries(collections)) {
    if (documents[0]?.links) {
      file.addLinks(name, documents);
    }
  }
  for (const [name, byPlace] of Object.entries(verseFacts(material))) {
    file.addFact(name, byPlace);
  }
  writePhrasings(file, material.wordings);
  for (const clue of learnSpacing(koreanTexts(collections))) {
    file.addSpacingClue(...clue);
  }
  file.close();
}
