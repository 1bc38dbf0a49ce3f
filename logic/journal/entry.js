export const ENTRY_KINDS = ['prayer', 'reflection', 'gratitude'];
export const MAX_LENGTHS = {title: 120, body: 10_000};

/** Counts characters as a reader does for most text: an emoji is one. */
export const isTooLong = (field, text) =>
  text.length > MAX_LENGTHS[field] && [...text].length > MAX_LENGTHS[field];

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
