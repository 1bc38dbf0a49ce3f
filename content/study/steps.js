import {TRANSLATIONS} from '../../logic/bible/translations.js';
import {PUBLISHED_FOLDERS} from './quiz/languages.js';

const builder = (path) => new URL(path, import.meta.url);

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
  ...TRANSLATIONS.map(({id, language}) => ({
    id: `study/quiz-${id}`,
    builder: builder('./quiz/buildQuizzes.js'),
    options: {id},
    needs: [...new Set([`bibles/${id}`, 'bibles/web'])],
    optionalSources: PUBLISHED_FOLDERS[language]
      ? ['translation-questions']
      : [],
  })),
];
