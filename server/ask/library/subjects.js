/** Which of the guides that a question names is its subject. */

import {compileGuides} from './guideTerms.js';
import {isOnLoss} from './losses.js';

/** How many other words a question may have and still be about a subject. */
const ROOM = {none: 0, impersonal: 1, personal: 9};
/** "Sad because Mum died" is about grief: the cause comes before the mood. */
const MOOD_SHARE = 0.3;
/** A cue's words occur together, which says more than a term of their length. */
const CUE_SHARE = 2;

/**
 * Finds the guides' terms. One `isAside` if its guide counsels the asker and it
 * is said of someone else ("Is God lonely?"), and an idiom hides the terms
 * inside it ("sick of my job").
 */
export function compileSubjectTerms(guides, wording, locale) {
  const idioms = {terms: {[locale]: wording.idioms}};
  const find = compileGuides([...guides, idioms], locale);
  return (words) =>
    find(words)
      .filter(({guide}) => guide !== idioms)
      .map((found) => ({
        ...found,
        isAside: found.guide.isInward && wording.isSaidOfAnother(found),
      }));
}

/** The guides that are named, the likeliest subject first. */
export function rankGuides(found, cued, wording) {
  const ranked = new Map();
  for (const {entry: guide, score} of cued) {
    const best = Math.max(score * CUE_SHARE, ranked.get(guide)?.score ?? 0);
    ranked.set(guide, {
      guide,
      texts: [],
      score: best,
      isNamed: true,
      isCued: true,
    });
  }
  for (const {guide, term, text, isTitle} of found) {
    const isPassing = wording.mayBeInPassing(term);
    const entry = ranked.get(guide) ?? {guide, texts: [], score: 0};
    entry.texts.push(text);
    const share = guide.isMood ? MOOD_SHARE : 1;
    entry.score += term.length * (isPassing || isTitle ? 0.01 : share);
    entry.isNamed ||= !isPassing && !isTitle;
    entry.isPassing ||= isPassing;
    ranked.set(guide, entry);
  }
  return [...ranked.values()].sort((a, b) => b.score - a.score);
}

export function isAbout({texts, isNamed, isPassing, isCued}, words, wording) {
  if (isCued) {
    return true;
  }
  const others = wording.countOtherWords(words, texts);
  const isMeant = isNamed || (isPassing && wording.isOnGettingAlong(words));
  if (isMeant && !wording.asksWhatHappened(words) && !wording.asksWho(words)) {
    return (
      others <= ROOM[wording.isPersonal(words) ? 'personal' : 'impersonal']
    );
  }
  return others <= ROOM.none;
}

/**
 * The guide on a `loss` leads, and none is left that `isForLiving`: after a
 * death, "cancer" asks for no healing. A further trouble, as anger at God, may
 * still be the subject.
 */
export function rankAfterLoss(ranked, loss, isSubject) {
  const suited = ranked.filter(
    ({guide}) => guide === loss || !(guide.isForLiving || isOnLoss(guide)),
  );
  const [first] = suited;
  const isFurther =
    first &&
    first.guide !== loss &&
    (first.isCued || (first.guide.comforts && !first.guide.isMood)) &&
    isSubject(first);
  return isFurther
    ? suited
    : [
        {guide: loss, texts: [], isNamed: true, isCued: true},
        ...suited.filter(({guide}) => guide !== loss),
      ];
}
