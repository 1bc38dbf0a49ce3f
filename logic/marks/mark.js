import {isLongerThan} from '../characters.js';

export const MARK_KINDS = ['highlight', 'bookmark', 'note'];
export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink', 'orange'];
export const MAX_NOTE_LENGTH = 10_000;

export const isNoteTooLong = (text) => isLongerThan(text, MAX_NOTE_LENGTH);
