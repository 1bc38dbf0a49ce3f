import {TRANSLATIONS} from '../../logic/bible/translations.js';
import {PIVOT_ID, PUBLISHED_FOLDERS} from './quiz/languages.js';

const builder = (path) => new URL(path, import.meta.url);
const languages = new Set(TRANSLATIONS.map(({language}) => language));

export default [
  {
    id: 'study/commentary',
    builder: builder('./commentary/buildCommentary.js'),
    sources: ['mhcc'],
    optionalSources: ['mhc-2-kings'],
  },
  {
    id: 'study/words',
    builder: builder('./words/buildWords.js'),
    sources: ['step-interlinear', 'step-words', 'step-morph-codes'],
  },
  ...[...languages].map((language) => ({
    id: `study/quiz-${language}`,
    builder: builder('./quiz/buildQuizzes.js'),
    options: {language},
    needs: [`bibles/${PIVOT_ID}`],
    optionalNeeds: TRANSLATIONS.filter(
      (translation) => translation.language === language,
    ).map(({id}) => `bibles/${id}`),
    optionalSources: PUBLISHED_FOLDERS[language]
      ? ['translation-questions']
      : [],
  })),
];
