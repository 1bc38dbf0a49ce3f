import {studyChapterSchema} from '../../logic/api/study';
import {request} from './client';

export const fetchStudy = ({translationId, book, chapter}) =>
  request(
    {url: `/study/${book}/${chapter}`, params: {translationId}},
    studyChapterSchema,
  );
