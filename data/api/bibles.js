import {
  chapterReplySchema,
  passageReplySchema,
  searchReplySchema,
  translationsSchema,
} from '../../logic/api/bibles';
import {chapterKey} from '../../logic/bible/places';
import {serverAddress} from '../device/serverAddress';
import {request} from './client';

export const bibleFileUrl = (id) => `${serverAddress}/bibles/${id}`;

export const fetchTranslations = () =>
  request({url: '/translations'}, translationsSchema);

export const fetchChapter = (place) =>
  request(
    {url: `/bibles/${chapterKey(place)}`, params: {layout: true}},
    chapterReplySchema,
  );

export async function fetchVerses(id, {start, end}) {
  const {verses} = await request(
    {url: `/bibles/${id}/passage`, params: {start, end}},
    passageReplySchema,
  );
  return verses;
}

export function fetchSearch(id, q, {books = [], limit, offset}) {
  const [firstBook, lastBook] = books;
  return request(
    {
      url: `/bibles/${id}/search`,
      params: {q, offset, limit, firstBook, lastBook},
    },
    searchReplySchema,
  );
}
