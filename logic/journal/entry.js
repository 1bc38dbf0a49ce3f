import {isLongerThan} from '../characters.js';

export const ENTRY_KINDS = ['prayer', 'reflection', 'gratitude'];
export const MAX_LENGTHS = {title: 120, body: 10_000};

export const isTooLong = (field, text) =>
  isLongerThan(text, MAX_LENGTHS[field]);

export const isBlank = ({title, body}) => `${title}${body}`.trim() === '';

/** `{field: 'tooLong' | 'blank'}` for what keeps an entry from being saved. */
export function entryProblems(entry) {
  const problems = isBlank(entry) ? {body: 'blank'} : {};
  for (const field of Object.keys(MAX_LENGTHS)) {
    if (isTooLong(field, entry[field])) {
      problems[field] = 'tooLong';
    }
  }
  return problems;
}
