import {compileCues} from './cues.js';
import {foldQuestion} from './foldWords.js';
import {compileGuideCues} from './guideCues.js';
import {compileGuideLikeness} from './guideLikeness.js';
import {compileIntroductions} from './introductions.js';
import {compileLosses} from './losses.js';
import {compileRequests} from './requests.js';
import {
  compileSubjectTerms,
  isAbout,
  rankAfterLoss,
  rankGuides,
} from './subjects.js';
import {compileLikeness} from './traditionLikeness.js';
import {compileWording} from './wording.js';

const WEIGHTS = {subject: 1, tradition: 1, mentioned: 0.4, inStory: 0.15};
const MAX_GUIDE_HINTS = 3;
/** The likeness to a note that is as good as a cue, and that is worth a guess. */
const LIKENESS = {sure: 1.5, besideGuide: 1, likely: 0.6};
/** A less sure likeness to a guide is wrong one time in three. */
const LIKE_A_GUIDE = 0.7;
/** A dispute is mostly raised by a yes-or-no question. */
const OTHER_FORMS_SHARE = 0.55;

/** Filipino is often written with English words in it. */
const READ_AS = {tl: ['tl', 'en'], 'zh-Hant': ['zh-Hans']};

const hintOf = ({topics, ranges}, weight) => ({topics, ranges, weight});

/** A guess needs more in a story, or beside a guide. */
function likenessNeeded(isOpen, guide) {
  if (!isOpen || guide?.comforts) {
    return LIKENESS.sure;
  }
  return guide ? LIKENESS.besideGuide : LIKENESS.likely;
}

/**
 * Gives `match(question, locale)`: the `guide` that the question is really
 * about, the contested question (`tradition`) that it raises, each or null, and
 * `hints` for the retriever from everything that it names. `likelyTradition`
 * is a guess by shared words, for a question that is known to be on the Bible.
 * `isWhole` says that the guide answers this very question, with no search.
 * `likelyGuide` is for a trouble that nothing else meets, and `confides` says
 * that the asker tells of one.
 * `offer` and `fallback` are those of requests.js.
 */
export function createMatcher(library) {
  const compiled = new Map();
  const anyTrouble = library.guides.find(({id}) => id === 'any-trouble');

  function inLocale(locale) {
    if (!compiled.has(locale)) {
      const lists = library.wording[locale];
      const wording = compileWording(lists, locale);
      const locales = READ_AS[locale] ?? [locale];
      const cues = (entries, field) =>
        compileCues(entries, field, lists, locale);
      compiled.set(locale, {
        findTerms: compileSubjectTerms(library.guides, wording, locale),
        findCued: compileGuideCues(library.guides, lists, locale),
        findLoss: compileLosses(library.guides, lists, locale),
        findIntroduction: compileIntroductions(library, wording, locale),
        byCues: cues(library.traditions, 'cues'),
        byLooseCues: cues(library.traditions, 'looseCues'),
        nearestGuide: compileGuideLikeness(library, wording, locale),
        byLikeness: compileLikeness(library, locale),
        readRequest: compileRequests(library.occasions, wording, locales),
        wording,
      });
    }
    return compiled.get(locale);
  }

  return function match(question, locale) {
    const readers = (READ_AS[locale] ?? [locale]).map(inLocale);
    const {wording, readRequest, nearestGuide} = readers[0];
    const folded = foldQuestion(question);
    const {words} = folded;
    const isPersonal = wording.isPersonal(words);
    const isStory = wording.namesBiblePeople(words);
    const findAll = (by, ...input) =>
      readers.flatMap((reader) => reader[by](...input) || []);
    const findTradition = (by) => findAll(by, folded)[0]?.entry;
    const [introduction] = wording.isWorldly(words)
      ? []
      : findAll('findIntroduction', words);
    if (introduction) {
      return {guide: introduction, isWhole: true, hints: []};
    }

    const losses = isStory ? [] : findAll('findLoss', folded);
    const loss = losses.find(({guide}) => guide)?.guide;
    const isRuledOut = (found) =>
      !loss && losses.some(({rulesOut}) => rulesOut(found));
    const cued = isStory
      ? []
      : findAll('findCued', {question, folded, isPersonal}, wording);
    const terms = findAll('findTerms', words).filter(
      (term) => !isRuledOut(term),
    );
    const meant = terms.filter(({isAside}) => !isAside);
    const canBeSubject = (entry) => isAbout(entry, words, wording);
    const named = rankGuides(meant, cued, wording);
    const ranked = (loss ? rankAfterLoss(named, loss, canBeSubject) : named)
      .filter(({isNamed}, at) => isNamed || at === 0)
      .slice(0, MAX_GUIDE_HINTS);
    const isCued = ranked[0]?.isCued;
    const isOpen = !isStory && !wording.asksWhatHappened(words);
    const request = isOpen && !wording.asksWho(words) ? readRequest(words) : {};
    const nearest = readers
      .map((reader) => reader.byLikeness(question))
      .reduce((a, b) => (b.score > a.score ? b : a));
    const likeness =
      nearest.score * (wording.asksYesOrNo(question) ? 1 : OTHER_FORMS_SHARE);
    const ifAlike = (needed) => (likeness >= needed ? nearest.tradition : null);
    // "My father died. May we cremate him?" tells of a loss and asks something else.
    const isSettled =
      isCued && !(ranked[0].guide === loss && wording.asksYesOrNo(question));
    const tradition =
      findTradition('byCues') ??
      (isOpen && !request.offer && !isSettled
        ? (findTradition('byLooseCues') ?? ifAlike(LIKENESS.sure))
        : null);

    const isSubject = !isStory && ranked[0] && canBeSubject(ranked[0]);
    // Beside a disputed matter, only a guide that comforts is in place.
    const fits =
      isSubject && (!tradition || (ranked[0].guide.comforts && isPersonal));
    const guide = fits ? ranked[0].guide : null;
    const lesserWeight = isStory ? WEIGHTS.inStory : WEIGHTS.mentioned;
    const hints = ranked.map((entry) =>
      hintOf(
        entry.guide,
        entry.guide === guide ? WEIGHTS.subject : lesserWeight,
      ),
    );
    if (tradition) {
      hints.unshift(hintOf(tradition, WEIGHTS.tradition));
    }
    const isWorldly =
      !isStory &&
      !tradition &&
      !(guide && isPersonal) &&
      !request.fallback &&
      wording.isWorldly(words);
    const likelyTradition = ifAlike(likenessNeeded(isOpen, guide));
    const alike =
      isPersonal && isOpen && !tradition ? nearestGuide(question) : null;
    const isAlike =
      alike?.score >= LIKE_A_GUIDE &&
      !isRuledOut(alike) &&
      !terms.some((term) => term.isAside && term.guide === alike.guide);
    const confides = isOpen && !tradition && wording.confides(question);
    const isOnKin =
      isOpen && !tradition && isPersonal && wording.namesKin(words);
    const generalGuide = confides || isOnKin ? anyTrouble : null;
    const isTaken = tradition || (guide?.comforts && isPersonal);
    const offer = request.offer ?? request.anyVerse;
    return {
      guide,
      isWhole: Boolean(guide && isCued && !tradition && !isWorldly),
      tradition,
      likelyGuide: isAlike ? alike.guide : generalGuide,
      likelyTradition,
      hints,
      isPersonal,
      isWorldly,
      confides,
      isStory,
      mayBeErrand: isStory && wording.isWorldly(words),
      offer: isTaken ? null : offer,
      fallback: request.fallback,
    };
  };
}
