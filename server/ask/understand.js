import {loadLibrary} from '../../content/ask/library.js';
import {inLocale} from '../../content/writing.js';
import {dangerKind} from '../../logic/ask/care.js';
import {wordFeatures} from '../../logic/ask/features.js';
import {
  rangesOverlap,
  verseId,
  verseRange,
} from '../../logic/bible/verseIds.js';
import {findReferences} from '../../logic/references/find.js';
import {parseReference} from '../../logic/references/parse.js';
import {createLanguageDetector} from './language.js';
import {foldWords} from './library/foldWords.js';
import {createMatcher} from './library/matcher.js';

const GOSPELS = verseRange(verseId(40, 1, 1), verseId(43, 21, 25));

/** Of the best passage's score. */
const LEAST_SHARE = {besideDirect: 0.58, besideTitled: 0.85};

/** Of the shorter one's words and pairs of words. */
const SAME_WORDING = 0.4;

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

/** Whether a note's title would read as the question over again. */
function repeats(title, question) {
  const [ours, theirs] = [title, question].map((text) =>
    wordFeatures(foldWords(text)),
  );
  const shared = ours.filter((feature) => theirs.includes(feature)).length;
  return shared >= SAME_WORDING * Math.min(ours.length, theirs.length);
}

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

/** What a search and the library have on a question that may be on the Bible. */
function weigh(matched, found, named) {
  const {offer, fallback, hints, guide, isWhole} = matched;
  if (isWhole) {
    return {direct: [], retrieved: [], guide};
  }
  const relevant =
    found.relevant ||
    (found.passages && (matched.tradition || (fallback && hints.length > 0)));
  const offered = offer ?? (relevant ? null : fallback);
  if (offered && named.length === 0 && !found.titled?.length) {
    return {direct: [], retrieved: offered.ranges, leadIn: offered.leadIn};
  }
  const {passages = [], titled = []} = relevant ? found : {};
  const isOpen = relevant && named.length + titled.length === 0;
  // A search by the words of someone's trouble mostly finds other people's.
  const isUnmet = isOpen && !matched.likelyTradition && !passages[0]?.isDirect;
  const forTrouble = guide ? matched.confides && guide : matched.likelyGuide;
  if (isUnmet && forTrouble) {
    return {direct: [], retrieved: [], guide: forTrouble};
  }
  return {
    direct: passages[0]?.isDirect ? [...titled, passages[0].range] : titled,
    retrieved: worthShowing(passages, titled).map(({range}) => range),
    leadIn: 'found',
    guide: isOpen && !asksForScene(matched, passages) ? guide : null,
    guessed: isOpen ? matched.likelyTradition : null,
  };
}

/**
 * Gives `understand(question, preferredLocales, retriever)`: all that an answer
 * is made from. That is the `locale`, any clear `danger`, the `named` and
 * `retrieved` KJV ranges and those that are its `direct` answer, the `leadIn`
 * that suits them, and the library's `care`, `guide`, `tradition` and `leadIns`.
 * `asksTitle` says that the question is worded much as the tradition's title is.
 */
export function createUnderstanding() {
  const library = loadLibrary();
  const detectLanguage = createLanguageDetector(library);
  const match = createMatcher(library);
  const canon = library.traditions.find(({id}) => id === 'canon');

  return function understand(question, preferred, retriever) {
    const {rest: prose} = readCitations(question, preferred);
    const locale = detectLanguage(prose, preferred);
    const care = library.care.map((entry) => localize(entry, locale, 'text'));
    const danger = dangerKind(question);
    if (danger) {
      return {locale, care, danger};
    }

    const locales = [locale, ...preferred];
    const {named, isOutsideCanon, ...cited} = readCitations(question, locales);
    const rest = retriever.respace(cited.rest);
    const matched = match(rest, locale);
    const {hints} = matched;
    // "What does Romans 8:28 mean?" leaves nothing to search for.
    const found =
      matched.isWhole ||
      matched.isWorldly ||
      (named.length > 0 && hints.length === 0)
        ? {relevant: false}
        : retriever.retrieve(rest, locale, matched);
    const {guide, guessed, ...passages} = weigh(matched, found, named);
    const tradition = matched.tradition ?? (isOutsideCanon ? canon : guessed);
    const note = localize(tradition, locale, 'title', 'common', 'note');
    return {
      ...passages,
      locale,
      care,
      named,
      isOutsideCanon,
      isPersonal: matched.isPersonal && !found.isCited,
      guide: localize(guide, locale, 'text'),
      tradition: note,
      asksTitle: Boolean(note) && repeats(note.title, question),
      leadIns: Object.fromEntries(
        Object.entries(library.leadIns).map(([name, byLocale]) => [
          name,
          inLocale(byLocale, locale),
        ]),
      ),
    };
  };
}
