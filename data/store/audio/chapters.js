import {z} from 'zod';

import {isValidPlace} from '../../../logic/bible/places';

/** A place without its verse. */
export const chapterOf = ({translationId, book, chapter}) => ({
  translationId,
  book,
  chapter,
});

export const storedChapter = (shape) =>
  z
    .object({
      translationId: z.string(),
      book: z.int(),
      chapter: z.int(),
      ...shape,
    })
    .refine(isValidPlace);
