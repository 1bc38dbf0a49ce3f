import {findTranslation} from '../../logic/bible/translations.js';
import {careAnswer, libraryAnswer} from './libraryAnswer.js';
import {modelAnswer} from './modelAnswer.js';
import {plainText} from './parts.js';
import {chooseTranslation, openScripture} from './scripture.js';
import {understandInThread} from './understandingThread.js';

async function writeAnswer(asking, evidence, scripture) {
  try {
    if (asking.model) {
      return {
        source: 'model',
        ...(await modelAnswer(asking, evidence, scripture)),
      };
    }
  } catch (error) {
    // One busy day must not take Ask from everyone.
    if (error.code !== 'model_spent') {
      throw error;
    }
  }
  return {source: 'library', ...(await libraryAnswer(evidence, scripture))};
}

async function write(asking, evidence, scripture) {
  const written = evidence.danger
    ? evidence
    : await writeAnswer(asking, evidence, scripture);
  const care = evidence.care.find(({id}) => id === written.danger);
  // A mere hint of danger keeps its answer, which the app shows under a notice.
  return care
    ? {source: 'library', care: true, ...(await careAnswer(care, scripture))}
    : {...written, care: asking.care};
}

/** The answer to a checked request, as it is shown and saved, or null. */
export async function composeAnswer({bibles, content}, asking) {
  const {question, language, translationId: wanted} = asking;
  const preferred = [language, findTranslation(wanted)?.locale ?? language];
  const evidence = await understandInThread(content, question, preferred);
  const translationId = chooseTranslation(bibles, evidence.locale, wanted);
  const scripture = openScripture(bibles, translationId, evidence.locale);

  const written = await write(asking, evidence, scripture);
  if (!written.passages) {
    return null;
  }
  const {answerParts, traditionsParts = null, passages, source, care} = written;
  return {
    question,
    answer: plainText(answerParts),
    answerParts,
    references: passages.map(({reference}) => reference),
    passages: passages.map(({reference, text}) => ({reference, text})),
    traditionsNote: traditionsParts && plainText(traditionsParts),
    traditionsParts,
    source,
    care,
    language: evidence.locale,
    translationId,
  };
}
