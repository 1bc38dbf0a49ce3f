import en from './signs/en.js';
import es from './signs/es.js';
import ko from './signs/ko.js';
import pt from './signs/pt.js';
import tl from './signs/tl.js';
import zh from './signs/zh.js';

/**
 * Patterns over lower-case text without accents, apostrophes or punctuation.
 * `selfHarm` and `abuse` always count. Their `Subject` words count unless the
 * text names someone of a Bible `story` and not `oneself`. `harmless` phrases
 * are taken out first. A subject that rests on `othersDeath` (a relative's, or
 * death as a doctrine) is only a possible danger, as is being `disbelieved`
 * about someone. A sign that is a list needs all its parts, in any order.
 */
export const SIGNS = {en, es, pt, tl, ko, zh};
