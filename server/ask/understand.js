import {loadLibrary} from '../../content/ask/library.js';
import {inLocale} from '../../content/writing.js';
import {dangerKind} from '../../logic/ask/care.js';
import {
  rangesOverlap,
  verseId,
  verseRange,
} from '../../logic/bible/verseIds.js';
import {findReferences} from '../../logic/references/find.js';
import {parseReference} from '../../logic/references/parse.js';
import {createLanguageDetector} from './language.js';
import {createMatcher} from './library/matcher.js';

const GOSPELS = verseRange(verseId(40, 1, 1), verseId(43, 21, 25));

/** Of the best passage's score. */
const LEAST_SHARE = {besideDirect: 0.58, besideTitled: 0.85};

/** The passages that a question names, and the question without them. */
function readCitations(question, locales) {
  const whole = parseReference(question, {locales});
  const found =
    whole?.kind === 'passage'
      ? [{index: 0, length: question.length, ranges: whole.ranges}]
      : findReferences(question, {locales});
  return {
    named: found.flatMap(({ranges}) => ranges),
    isOutsideCanon: found.some(({outsideCanon}) => outsideCanon),
    rest: found.reduceRight(
      (text, {index, length}) =>
        `${text.slice(0, index)} ${text.slice(index + length)}`,
      question,
    ),
  };
}

/** Beside a direct answer, a passage that only shares a word is a distraction. */
function worthShowing(passages, titled) {
  const [best] = passages;
  const besideDirect = best?.isDirect ? LEAST_SHARE.besideDirect : 0;
  const share = titled.length > 0 ? LEAST_SHARE.besideTitled : besideDirect;
  return passages.filter(({score}) => score >= best.score * share);
}

/** "Why was Jesus angry?" asks for a scene of the Gospels, not for counsel. */
const asksForScene = ({guide, isPersonal}, [best]) =>
  !isPersonal &&
  best?.isDirect &&
  rangesOverlap(best.range, GOSPELS) &&
  !guide?.ranges.some((range) => rangesOverlap(range, best.range));

/** An entry's passages, and these fields of it in one locale. */
const localize = (entry, locale, ...fields) =>
  entry && {
    id: entry.id,
    ranges: entry.ranges,
    comforts: entry.comforts,
    ...Object.fromEntries(
      fields.map((field) => [field, inLocale(entry[field], locale)]),
    ),
  };

/**
 * Gives `understand(question, preferredLocales, retriever)`: all that an
 * answer is made from: the `locale`, the `named` and `retrieved` KJV ranges
 * and those that are its `direct` answer, and the library's `care`, `guide`, `tradition` and `leadIns` in that locale.
 */
export function createUnderstanding() {
  const library = loadLibrary();
  const detectLanguage = createLanguageDetector(library);
  const match = createMatcher(library);
  const canon = library.traditions.find(({id}) => id === 'canon');

  return function understand(question, preferred, retriever) {
    const {rest: prose} = readCitations(question, preferred);
    const locale = detectLanguage(prose, preferred);
    const danger = dangerKind(question);
    if (danger) {
      return {locale, care: localize(library.care[danger], locale, 'text')};
    }

    const locales = [locale, ...preferred];
    const {named, isOutsideCanon, rest} = readCitations(question, locales);
    const matched = match(rest, locale);
    const {hints, isPersonal} = matched;
    // "What does Romans 8:28 mean?" leaves nothing to search for.
    const found =
      matched.isWorldly || (named.length > 0 && hints.length === 0)
        ? {relevant: false}
        : retriever.retrieve(rest, locale, {hints, isPersonal});
    const relevant = found.relevant || (found.passages && matched.tradition);
    const {passages = [], titled = []} = relevant ? found : {};
    const isOpen = relevant && named.length + titled.length === 0;
    const guide =
      isOpen && !asksForScene(matched, passages) ? matched.guide : null;
    const guessed = isOpen ? matched.likelyTradition : null;
    const tradition = matched.tradition ?? (isOutsideCanon ? canon : guessed);
    return {
      locale,
      named,
      isOutsideCanon,
      isPersonal,
      direct: passages[0]?.isDirect ? [...titled, passages[0].range] : titled,
      retrieved: worthShowing(passages, titled).map(({range}) => range),
      guide: localize(guide, locale, 'text'),
      tradition: localize(tradition, locale, 'title', 'common', 'note'),
      leadIns: Object.fromEntries(
        Object.entries(library.leadIns).map(([name, byLocale]) => [
          name,
          inLocale(byLocale, locale),
        ]),
      ),
    };
  };
}
