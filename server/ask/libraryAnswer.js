import {rangesOverlap} from '../../logic/bible/verseIds.js';
import {
  joinParagraphs,
  linkedRanges,
  linkWriting,
  nameRanges,
} from './parts.js';

export const MAX_PASSAGES = 8;
const USUAL_PASSAGES = 5;
const OWN_PASSAGES = 3;
const NAMED_IN_PROSE = 3;

const rangesOf = (passages) => passages.map(({range}) => range);

const isAmong = (range, ranges) =>
  ranges.some((other) => rangesOverlap(range, other));

const isInPain = ({guide, isPersonal}) => isPersonal && guide?.comforts;

async function linkParagraphs(paragraphs, scripture) {
  const linking = paragraphs.map((text) => linkWriting(text, scripture));
  return joinParagraphs(await Promise.all(linking));
}

/** The note starts with its own question, unless the reader has just asked it. */
export function traditionParts({tradition, asksTitle}, scripture) {
  const title = asksTitle ? [] : [tradition?.title];
  return tradition && linkParagraphs([...title, ...tradition.note], scripture);
}

/**
 * The passages that an answer may draw on, best first. The library's own come
 * before a search's, since they were chosen to comfort or to be fair to each
 * side, and only a direct answer to an uncontested question goes ahead of
 * them. Someone who asks from their own pain gets no others.
 */
export function candidateRanges(evidence) {
  const {named, direct, retrieved, guide, tradition, isPersonal} = evidence;
  const own = (guide ?? tradition)?.ranges ?? [];
  if (isInPain(evidence)) {
    return [...named, ...own];
  }
  const first = tradition ? [] : direct;
  const needsCare = guide?.comforts || (isPersonal && tradition);
  const leading = needsCare ? own : own.slice(0, OWN_PASSAGES);
  return [...named, ...first, ...leading, ...retrieved, ...own];
}

/** Help first, then a fixed few passages: a search could turn up harmful ones. */
export async function careAnswer(care, scripture) {
  return {
    answerParts: await linkParagraphs(care.text, scripture),
    passages: await scripture.readDistinct(care.ranges, MAX_PASSAGES),
  };
}

/** Our own words on the subject where we have them, and otherwise a lead-in. */
export async function libraryAnswer(evidence, scripture) {
  const {named, guide, tradition, leadIns, isOutsideCanon} = evidence;
  const writing = [guide?.text, tradition?.common].filter(Boolean);
  const written = await linkParagraphs(writing, scripture);
  const cited = linkedRanges(written);

  const best = await scripture.readDistinct(
    candidateRanges(evidence),
    USUAL_PASSAGES,
  );
  const further = isInPain(evidence)
    ? guide.ranges
    : [...cited, ...(tradition?.ranges ?? [])];
  const passages = await scripture.readDistinct(
    [...rangesOf(best), ...further],
    MAX_PASSAGES,
  );
  if (passages.length === 0) {
    return null;
  }

  const asked = rangesOf(passages).filter((range) => isAmong(range, named));
  // A search can stray, so beside our own writing its finds get only a card.
  const chosen = (guide ?? tradition)?.ranges.concat(evidence.direct);
  const others = rangesOf(passages)
    .filter((range) => !isAmong(range, [...named, ...cited]))
    .filter((range) => !chosen || isAmong(range, chosen))
    .slice(0, NAMED_IN_PROSE);
  const say = (name, ranges) =>
    ranges.length > 0 ? nameRanges(leadIns[name], ranges, scripture) : [];
  const othersLeadIn = guide || asked.length > 0 ? 'more' : evidence.leadIn;

  return {
    answerParts: joinParagraphs([
      isOutsideCanon ? [{text: leadIns.outsideCanon}] : [],
      say('named', asked),
      written,
      say(tradition && !guide ? 'differ' : othersLeadIn, others),
    ]),
    traditionsParts: await traditionParts(evidence, scripture),
    passages,
  };
}
