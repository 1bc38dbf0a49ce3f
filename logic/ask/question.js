import {isLongerThan} from '../characters.js';

export const MAX_QUESTION_LENGTH = 500;

export const isBlankQuestion = (text) => !/[^\s\p{Cc}\p{Cf}]/u.test(text);

export const isQuestionTooLong = (text) =>
  isLongerThan(text.trim(), MAX_QUESTION_LENGTH);
