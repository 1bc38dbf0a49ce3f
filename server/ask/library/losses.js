import {foldClauses, isSpaced} from './foldWords.js';

const GUIDES = {pet: 'losing-a-pet', child: 'losing-a-child', other: 'grief'};

export const isOnLoss = ({id}) => Object.values(GUIDES).includes(id);

/**
 * Gives a function from a question to the guide for the death that it tells of,
 * or null. The guide depends on who died, who is mostly the last one named
 * before the verb. The patterns are `death` in wording.json.
 */
export function compileLosses(guides, {death}, locale) {
  const whole = (source) =>
    isSpaced(locale) ? `(?<!\\S)(?:${source})(?!\\S)` : source;
  const died = RegExp(whole(death.died));
  const joiner = RegExp(whole(death.joiner));
  const newSubject = RegExp(death.newSubject);
  const takesObject = RegExp(death.takesObject ?? '(?!)');
  const owner = RegExp(`${whole(death.owner)} ?`);
  const own = RegExp(whole(death.own));
  const anyone = RegExp(
    ['owner', 'thing', ...Object.keys(GUIDES)]
      .map((kind) => `(?<${kind}>${whole(death[kind])})`)
      .join('|'),
    'g',
  );

  const mentionsIn = (words) =>
    [...words.matchAll(anyone)].map(({0: text, index, groups}) => ({
      kind: Object.keys(groups).find((kind) => groups[kind]),
      text,
      index,
      following: words.slice(index + text.length),
    }));

  const firstOf = (mentions) =>
    mentions.find(({kind}) => kind !== 'owner') ?? mentions[0];

  function subjectOf({0: verb, index, input: clause}, earlier) {
    const [before, after] = [
      clause.slice(0, index),
      clause.slice(index + verb.length),
    ];
    const isReplaced = (between) =>
      newSubject.test(`${between.replace(owner, '')}#${after}`);
    const preceding = firstOf(mentionsIn(before).reverse());
    const following = firstOf(mentionsIn(after));
    if (takesObject.test(verb)) {
      return following?.index <= 1 ? following : null;
    }
    if (preceding) {
      return isReplaced(preceding.following) ? null : preceding;
    }
    if (following && death.subjectMayFollow) {
      return following;
    }
    // "My mother had cancer. She died in May."
    const carried = earlier.map(mentionsIn).findLast(({length}) => length > 0);
    return carried && !isReplaced(before) ? firstOf(carried) : null;
  }

  return (question) => {
    const clauses = foldClauses(question).flatMap((one) => one.split(joiner));
    const isOwn =
      clauses.some((one) => own.test(one)) ||
      mentionsIn(clauses[0] ?? '')[0]?.index === 0;
    for (const [at, clause] of clauses.entries()) {
      const verb = isOwn && died.exec(clause);
      const subject = verb && subjectOf(verb, clauses.slice(0, at));
      if (subject && subject.kind !== 'thing') {
        const id = GUIDES[subject.kind] ?? GUIDES.other;
        return guides.find((guide) => guide.id === id);
      }
    }
    return null;
  };
}
