import {isSpaced} from '../../../logic/localization/locales.js';

const NEVER = '(?!)';

/** A pattern that matches whole words, where spaces tell them apart. */
export const asWords = (source, locale) =>
  isSpaced(locale) ? `(?<!\\S)(?:${source})(?!\\S)` : `(?:${source})`;

/**
 * Tells a death from words that only sound like one, by `death` in
 * wording.json. `died` is plain. `mayHaveDied` counts only where all that
 * follows it is listed, and `left` needs a word of `mourning` besides. In
 * `lead` and `unreal`, `#` stands where the wording starts.
 */
export function compileDeathWordings(death, locale) {
  const lists = {
    ...death,
    someone: `${death.pet}|${death.child}|${death.other}`,
  };
  const expand = (source = NEVER) =>
    source.replace(/<(\w+)>/g, (_, name) => `(?:${expand(lists[name])})`);
  const words = (source) => asWords(expand(source), locale);

  const wordings = RegExp(
    ['died', 'mayHaveDied', 'left']
      .map((kind) => `(?<${kind}>${words(death[kind])})`)
      .join('|'),
    'g',
  );
  const passedOver = RegExp(`^${words('<time>|<between>')}`);
  const sequel = RegExp(`^${words(death.sequel)}`);
  const lead = RegExp(expand(death.lead ?? ''));
  const mourning = RegExp(words(death.mourning));
  const weak = RegExp(expand(death.weak));
  const unreal = RegExp(expand(death.unreal));

  function goesOnAsDeath(following) {
    const rest = following.trim();
    if (!rest || sequel.test(rest)) {
      return true;
    }
    const [step] = passedOver.exec(rest) ?? [];
    return Boolean(step) && goesOnAsDeath(rest.slice(step.length));
  }

  return {
    findIn: (text) => [...text.matchAll(wordings)],
    /** Feared, dreamt or supposed. Commas part the clauses of `preceding`. */
    isUnreal: (preceding, from) => unreal.test(`${preceding}#${from}`),
    /** Of a wording that was found. `rest` follows it, less who died. */
    meansDeath({0: text, groups, index, input}, {rest, next = '', clauses}) {
      if (groups.died) {
        return true;
      }
      const mourns = clauses.some((clause) => mourning.test(clause));
      // "My daughter passed, praise God": the next clause has to fit as well.
      const following = rest || (weak.test(text) && !mourns ? next : '');
      return (
        lead.test(`${input.slice(0, index)}#${input.slice(index)}`) &&
        goesOnAsDeath(following) &&
        (mourns || !groups.left)
      );
    },
  };
}
