/** What is known of each verse whatever the question, as arrays by place. */
import {CHAPTER_AT, VERSE_COUNT} from './verseOrder.js';

const ENDS_A_SENTENCE = /[.?!][\s'"’”)\]]*$/;
const LONGEST_COUNTED_LINK = 6;

/** Sentences, curses and threats, in the words of the English translations. */
const SEVERE =
  /\b(put to death|stoned?\b(?= (?:him|her|them|to|with))|cursed|accursed|woe|wrath|slaughter|slay|slain|kill|destroy|devour|cut off|punish|pestilence|plague|vengeance|abominat|whore|harlot|prostitut|hell\b|lake of fire)/i;
const SEVERE_REACH = 3;

/** How much short passages point at each verse: a logarithm from 0 to 1. */
function renown(links) {
  const totals = new Float32Array(VERSE_COUNT);
  for (const {first, last, weight} of links) {
    const length = last - first + 1;
    for (let at = first; at <= last && length <= LONGEST_COUNTED_LINK; at++) {
      totals[at] += weight / Math.sqrt(length);
    }
  }
  const most = totals.reduce((a, b) => Math.max(a, b), 1);
  return totals.map((total) => Math.log1p(total) / Math.log1p(most));
}

/** The share of a verse's voters who read on into the next verse. */
function readOn(votedLinks) {
  const covering = new Float32Array(VERSE_COUNT).fill(1);
  const continuing = new Float32Array(VERSE_COUNT).fill(0.5);
  for (const {first, last} of votedLinks) {
    for (let at = first; at <= last; at++) {
      covering[at] += 1;
      continuing[at] += at < last ? 1 : 0;
    }
  }
  return continuing.map((count, at) => count / covering[at]);
}

/**
 * How firmly each verse holds to the next: 1 in mid-sentence, 0 before a
 * heading or a new chapter, and otherwise as readers have voted.
 */
function bonds(wordings, sections, votedLinks) {
  const sectionStarts = new Set(sections.map(({links}) => links[0].first));
  return readOn(votedLinks).map((share, at) => {
    if (CHAPTER_AT[at + 1] !== CHAPTER_AT[at] || sectionStarts.has(at + 1)) {
      return 0;
    }
    const [text = '.'] = wordings[at].en ?? [];
    return ENDS_A_SENTENCE.test(text) ? Math.min(share, 0.99) : 1;
  });
}

/** 1 where a verse is severe or leads up to one that is, in its chapter. */
function severity(wordings) {
  const isSevere = wordings.map(
    ({en = []}) =>
      en.filter((text) => SEVERE.test(text)).length > en.length / 2,
  );
  return isSevere.map((_, at) =>
    Number(
      isSevere
        .slice(at, at + SEVERE_REACH + 1)
        .some((is, step) => is && CHAPTER_AT[at + step] === CHAPTER_AT[at]),
    ),
  );
}

export function verseFacts({collections, wordings, votes, crossReferences}) {
  const linksOf = (documents) => documents.flatMap(({links}) => links);
  return {
    popularity: renown(votes.map(({link}) => link)),
    citedness: renown([
      ...crossReferences.flat(),
      ...linksOf(collections.proofs),
      ...linksOf(collections.library),
    ]),
    severity: severity(wordings),
    bonds: bonds(wordings, collections.sections, linksOf(collections.topics)),
  };
}
