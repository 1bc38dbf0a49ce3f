import {compileCues} from './cues.js';
import {foldQuestion} from './foldWords.js';

/** How many other words an impersonal question may have beside a cue. */
const ROOM = 4;

const sentencesOf = (text) => text.split(/[.!?。！？]/).filter(Boolean);

/**
 * Gives a function from a question to the guides' cues that account for it. A
 * guide that `isGeneral` answers only the bare question: "What is a Christian
 * marriage?" asks for no definition of a Christian. The same goes for any cue
 * that leaves Jesus out of a question on him.
 */
export function compileGuideCues(guides, lists, locale) {
  const find = compileCues(guides, 'cues', lists, locale);

  return ({question, folded, isPersonal}, wording) => {
    const isBare = ({rest}) => wording.countBesideCue(rest) === 0;
    // "I am new to this. What is the Bible about?"
    const isBareInSentence = ({entry}) =>
      sentencesOf(question)
        .map(foldQuestion)
        .flatMap(find)
        .some((cue) => cue.entry === entry && isBare(cue));

    return find(folded).filter((cue) => {
      if (cue.entry.isGeneral) {
        return isBare(cue) || isBareInSentence(cue);
      }
      const room = wording.namesJesus(cue.rest) ? 0 : ROOM;
      return isPersonal || wording.countBesideCue(cue.rest) <= room;
    });
  };
}
