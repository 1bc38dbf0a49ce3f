const NAMES_THE_BIBLE = /b[ií]bl[eií]|성경|[圣聖][经經]/i;

/** A word in fewer documents than this may be there by accident. */
const LEAST_USES = 4;

/** The share of its words that must be known for a question to be answered. */
export const LEAST_CONFIDENCE = 0.6;

const isKnown = ({glossary, uses, isName}) =>
  glossary ? glossary !== 'elsewhere' : isName || uses >= LEAST_USES;

/**
 * From 0 to 1, how surely the Bible speaks to a question: the share of its
 * words that are known. Naming the faith is enough by itself, and naming a
 * subject such as the weather, with nothing of faith or life, rules it out.
 */
export function confidenceIn(question, asked, hints) {
  const has = (name) => asked.some(({glossary}) => glossary === name);
  const known = asked.filter(isKnown).length / (asked.length || 1);
  const isOfFaith =
    has('faith') ||
    hints.some(({weight}) => weight >= 1) ||
    (NAMES_THE_BIBLE.test(question) && known > 0);
  if (isOfFaith) {
    return Math.max(known, LEAST_CONFIDENCE);
  }
  if (has('elsewhere') && !has('life')) {
    return 0;
  }
  const isAnchored = has('life') || asked.some(({isName}) => isName);
  return isAnchored && !has('elsewhere') ? Math.sqrt(known) : known ** 1.5;
}
