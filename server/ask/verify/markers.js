/**
 * While prose is checked, each run of citations and each quotation stands in
 * it as one private-use character, so that sentences can be split and dropped
 * as plain text.
 */
const FIRST_MARKER = 0xe000;

export const MARKER = '[\\uE000-\\uF8FF]';

export function createMarkers() {
  const atoms = [];
  return {
    /** An atom is `{passages, ranges}` for citations, or `{quoted}`. */
    mark: (atom) => String.fromCharCode(FIRST_MARKER + atoms.push(atom) - 1),
    atomAt: (text, index) => atoms[text.charCodeAt(index) - FIRST_MARKER],
  };
}
