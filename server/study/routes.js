import {openChapterFile, studyFile} from '../../content/study/chapterFile.js';
import {
  studyChapterSchema,
  studyParamsSchema,
  studyQuerySchema,
} from '../../logic/api/study.js';
import {chapterCount} from '../../logic/bible/books.js';
import {stillBuilding} from '../content/builtContent.js';
import {ApiError} from '../errors.js';

const NOTHING = {
  sections: [],
  words: [],
  grammarNotes: {},
  quiz: [],
  credits: [],
};

const plainText = (sections) =>
  sections
    .flatMap(({paragraphs}) => paragraphs)
    .map((spans) => spans.map(({text}) => text).join(''))
    .join('\n\n');

export default async function studyRoutes(app) {
  /** A part whose source couldn't be had is empty, and the others still show. */
  function readPart(part, {book, chapter}) {
    const file = app.content.find(studyFile(part), openChapterFile);
    if (!file && app.content.building) {
      throw stillBuilding();
    }
    return file?.read(book, chapter) ?? NOTHING;
  }

  app.get(
    '/study/:book/:chapter',
    {
      config: {access: 'paid'},
      schema: {
        summary:
          "A chapter's commentary, original words and quiz, in KJV numbering",
        params: studyParamsSchema,
        querystring: studyQuerySchema,
        response: {200: studyChapterSchema},
      },
    },
    async ({params, query: {translationId}}) => {
      if (params.chapter > chapterCount(params.book)) {
        const message = `Book ${params.book} has no chapter ${params.chapter}.`;
        throw new ApiError(404, 'unknown_chapter', message);
      }
      const commentary = readPart('commentary', params);
      const words = readPart('words', params);
      const quiz = readPart(`quiz-${translationId}`, params);
      return {
        ...params,
        translationId,
        commentary: plainText(commentary.sections),
        sections: commentary.sections,
        words: words.words,
        grammarNotes: words.grammarNotes,
        quiz: quiz.quiz,
        credits: {
          commentary: commentary.credits,
          words: words.credits,
          quiz: quiz.credits,
        },
      };
    },
  );
}
