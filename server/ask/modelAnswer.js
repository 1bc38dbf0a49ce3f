import {kjvVerseCount} from '../../logic/bible/books.js';
import {CHAPTER_START, splitVerseId} from '../../logic/bible/verseIds.js';
import {findReferences} from '../../logic/references/find.js';
import {fromOsis, fromWire} from '../../logic/references/wire.js';
import {
  candidateRanges,
  MAX_PASSAGES,
  traditionParts,
} from './libraryAnswer.js';
import {joinParagraphs, linkedRanges, nameRanges} from './parts.js';
import {
  modelReplySchema,
  repeatsRules,
  SYSTEM_PROMPT,
  writePrompt,
} from './prompt.js';
import {verifyProse} from './verify/verifyProse.js';

const CONTEXT_VERSES = 2;
const MAX_LISTED = 20;

const COMPLAINT =
  'No reference in that reply is in this Bible. Reply again in the same JSON shape, citing and quoting only from "passages".';

const saysNothing = (text) =>
  ['', 'null', 'none', 'na'].includes(
    `${text}`.replace(/\P{L}/gu, '').toLowerCase(),
  );

/** A verse can't be explained without its neighbours. */
function withContext({start, end}) {
  const first = splitVerseId(start);
  const last = splitVerseId(end);
  const room = kjvVerseCount(last.book, last.chapter) - last.verse;
  return first.verse === CHAPTER_START
    ? {start, end}
    : {
        start: start - Math.min(CONTEXT_VERSES, first.verse - 1),
        end: end + Math.max(0, Math.min(CONTEXT_VERSES, room)),
      };
}

function rangesIn(reference, locale) {
  const range = fromWire(reference) ?? fromOsis(reference);
  return range
    ? [range]
    : findReferences(reference, {locales: [locale]}).flatMap(
        ({ranges}) => ranges,
      );
}

/** What survives of a model's reply, or null. */
async function verifyReply(reply, {evidence, scripture, given}) {
  if (
    saysNothing(reply.answer) ||
    repeatsRules(reply.answer + reply.traditionsNote)
  ) {
    return null;
  }
  const listed = await scripture.readDistinct(
    reply.references
      .slice(0, MAX_LISTED)
      .flatMap((reference) => rangesIn(reference, scripture.locale)),
    MAX_PASSAGES,
  );
  const context = {scripture, known: [...listed, ...given]};
  const prose = await verifyProse(reply.answer, context);
  const noted = saysNothing(reply.traditionsNote)
    ? null
    : await verifyProse(reply.traditionsNote, {...context, isNote: true});

  const cited = [
    ...listed.map(({range}) => range),
    ...linkedRanges(prose.parts),
  ];
  if (cited.length === 0) {
    return null;
  }
  const passages = await scripture.readDistinct(
    [...evidence.named, ...cited],
    MAX_PASSAGES,
  );
  const lostItsLinks =
    (prose.isChanged || prose.parts.length === 0) &&
    linkedRanges(prose.parts).length === 0;
  const ranges = passages.map(({range}) => range);
  const ownNote = await traditionParts(evidence, scripture);
  // A note that lost a sentence may have lost one side with it.
  const isNoteWhole = noted?.parts.length > 0 && !(noted.isChanged && ownNote);
  return {
    answerParts: joinParagraphs([
      prose.parts,
      lostItsLinks ? nameRanges(evidence.leadIns.found, ranges, scripture) : [],
    ]),
    traditionsParts: isNoteWhole ? noted.parts : ownNote,
    passages,
  };
}

/**
 * The model's answer from our passages, verified, or null if none is left.
 * Where it sees danger in the question, `{danger}` with the kind.
 */
export async function modelAnswer(
  {model, question, asker, signal},
  evidence,
  scripture,
) {
  const given = await scripture.readDistinct(
    [...evidence.named.map(withContext), ...candidateRanges(evidence)],
    MAX_PASSAGES,
  );
  if (given.length === 0) {
    return null;
  }
  const verify = (reply) => verifyReply(reply, {evidence, scripture, given});
  const reply = await model.complete({
    asker,
    signal,
    name: 'bible_answer',
    system: SYSTEM_PROMPT,
    prompt: writePrompt(question, evidence, given),
    schema: modelReplySchema,
    review: async (first) =>
      first.danger || saysNothing(first.answer) || (await verify(first))
        ? null
        : COMPLAINT,
  });
  return reply.danger ? {danger: reply.danger} : verify(reply);
}
