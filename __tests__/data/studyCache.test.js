import {cacheStudy, readCachedStudy} from '../../data/database/studyCache';

const placeOf = (chapter) => ({translationId: 'bsb', book: 19, chapter});

/** Three of these fit in the cache, and four don't. */
const largeStudy = (chapter) => ({
  ...placeOf(chapter),
  commentary: 'a'.repeat(6_000_000),
  sections: [],
  words: [],
  grammarNotes: {},
  quiz: [],
  credits: {commentary: [], words: [], quiz: []},
});

test('a full cache drops the chapter that was stored longest ago', async () => {
  for (const chapter of [1, 2, 3, 1, 4]) {
    await cacheStudy(largeStudy(chapter));
  }
  const found = await Promise.all(
    [1, 2, 3, 4].map(placeOf).map(readCachedStudy),
  );
  expect(found.map((cached) => cached?.study.chapter)).toEqual([
    1,
    undefined,
    3,
    4,
  ]);
});
