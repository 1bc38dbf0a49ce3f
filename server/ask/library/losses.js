import {asWords, compileDeathWordings} from './deathWordings.js';

const GUIDES = {pet: 'losing-a-pet', child: 'losing-a-child', other: 'grief'};

const overlap = (a, b) => a.includes(b) || b.includes(a);

export const isOnLoss = ({id}) => Object.values(GUIDES).includes(id);

/**
 * Gives a function from a folded question to `{guide, rulesOut}`: the guide for
 * the death that it tells of, if any, and a test for a guide that only its words
 * would suggest ("I lost my wife's trust"). The guide depends on who died, who
 * is mostly the last one named before the verb. The patterns are `death` in
 * wording.json.
 */
export function compileLosses(guides, {death}, locale) {
  const whole = (source) => asWords(source, locale);
  const {findIn, isUnreal, meansDeath} = compileDeathWordings(death, locale);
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

  /** Who died, and the `rest` of the clause after the verb, without them. */
  function subjectOf({0: verb, index, input: clause}, earlierClauses) {
    const earlier = [...earlierClauses, clause.slice(0, index)].flatMap((one) =>
      one.split(joiner),
    );
    const before = earlier.pop();
    const rest = clause.slice(index + verb.length);
    const [after] = rest.split(joiner);
    const isReplaced = (between) =>
      newSubject.test(`${between.replace(owner, '')}#${after}`);
    const preceding = firstOf(mentionsIn(before).reverse());
    const following = firstOf(mentionsIn(after));
    const asFollowing = following && {
      ...following,
      rest: rest.replace(following.text, ''),
    };
    if (takesObject.test(verb)) {
      return following?.index <= 1 ? asFollowing : null;
    }
    if (preceding) {
      return isReplaced(preceding.following) ? null : {...preceding, rest};
    }
    if (following && death.subjectMayFollow) {
      return asFollowing;
    }
    // "My mother had cancer. She died in May."
    const carried = earlier.map(mentionsIn).findLast(({length}) => length > 0);
    return carried && !isReplaced(before) ? {...firstOf(carried), rest} : null;
  }

  /** Each wording of a death, with its `subject` and whether it `isDeath`. */
  const readWordings = (clauses) =>
    clauses.flatMap((clause, at) =>
      findIn(clause).map((verb) => {
        const earlier = clauses.slice(0, at);
        const subject = subjectOf(verb, earlier);
        const rest = subject?.rest ?? clause.slice(verb.index + verb[0].length);
        const preceding = [...earlier, clause.slice(0, verb.index)].join(',');
        const isDeath =
          subject?.kind !== 'thing' &&
          !isUnreal(preceding, clause.slice(verb.index)) &&
          meansDeath(verb, {rest, next: clauses[at + 1], clauses});
        return {text: verb[0], subject, isDeath};
      }),
    );

  return ({clauses}) => {
    const isOwn =
      clauses.some((one) => own.test(one)) ||
      mentionsIn(clauses[0] ?? '')[0]?.index === 0;
    const wordings = isOwn ? readWordings(clauses) : [];
    const {subject} = wordings.find((one) => one.isDeath && one.subject) ?? {};
    const id = subject && (GUIDES[subject.kind] ?? GUIDES.other);
    const doubted = wordings.some(({isDeath}) => isDeath) ? [] : wordings;
    const text = clauses.join(',');
    // "I'm afraid of a miscarriage" has no wording of a death, only a term.
    const isFeared = (term) => {
      const at = text.indexOf(term);
      return at >= 0 && isUnreal(text.slice(0, at), text.slice(at));
    };
    return {
      guide: guides.find((guide) => guide.id === id),
      rulesOut({guide, text: term}) {
        if (subject || !isOnLoss(guide)) {
          return false;
        }
        return term
          ? doubted.some((one) => overlap(term, one.text)) ||
              (guide.id === GUIDES.child && isFeared(term))
          : doubted.length > 0;
      },
    };
  };
}
