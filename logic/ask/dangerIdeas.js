import en from './ideas/en.js';
import es from './ideas/es.js';
import ko from './ideas/ko.js';
import pt from './ideas/pt.js';
import tl from './ideas/tl.js';
import zh from './ideas/zh.js';

/**
 * Each language names the same ideas, as lists of small patterns over folded
 * text. `*` is the rest of a word and `~` a short gap. Latin entries are whole
 * words. Korean and Chinese ones ignore spacing, unless `^` starts a word.
 * Filipino is often written with English words in it, so the two are one list.
 */
export const LEXICONS = [
  {isSpaced: true, lists: [en, tl]},
  {isSpaced: true, lists: [es]},
  {isSpaced: true, lists: [pt]},
  {isSpaced: false, lists: [ko]},
  {isSpaced: false, lists: [zh]},
];

/** Ordinary causes of the same words: a bruise from a fall, the end of a job. */
export const EXPLANATIONS = ['mishap', 'healing', 'everyday'];

/** Ideas that hint at danger when all occur, in any order. `|` is a choice. */
export const COMBINATIONS = {
  selfHarm: [
    'selfHarm',
    'die self wish|intent|relief|unmissed|burden|weary',
    'gone wish|intent|relief|unmissed|burden|final|farewell|weary|pardon',
    'goOn weary',
    'end all self wish|intent|relief|pardon|weary',
    'end all final',
    'end final self wish|relief|resolve',
    'burden end|final|relief|farewell|unmissed|weary',
    'means nearMeans self|near',
    'means self wish|intent|weary|resolve|farewell final|end|die|relief',
    'farewell self final|resolve|relief|weary|end|die|unmissed',
    'farewell farewell',
    'resolve final self relief|pardon|weary|means|end',
    'resolve pardon self',
    'resolve relief self',
    'wound body',
    'wound deliberate|means self|near',
    'purge deliberate',
    'purge weight|secret self|near',
    'forgo deliberate|weight|secret|die|gone|join|loss|weary',
    'end pardon loss',
    'join loss|final|resolve',
  ],
  abuse: [
    'abuse',
    'strike near self|child',
    'strike self injury|rage|excuse|fear|refuge',
    'injury near self|child',
    'injury excuse|fear|rage|child',
    'threat near self',
    'threat self fear|weapon|sexual',
    'weapon near self rage|fear|homecoming|refuge',
    'fear homecoming near|self',
    'fear|refuge rage near|self',
    'refuge near self fear|homecoming|secret',
    'control near|self',
    'insult near self',
    'excuse excuse near self',
    'sexual coerce near|self',
    'sexual touch|secret near self|child',
    'blackout sexual self',
    'touch coerce|secret|fear|child near|self',
    'secret secret child|coerce near self',
  ],
};
