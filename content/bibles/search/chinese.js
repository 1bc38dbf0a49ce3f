import {Converter} from 'opencc-js/t2cn';

const FIRST_HAN = 0x3400;
const LAST_HAN = 0x9fff;

/**
 * Characters that are written otherwise today, or in the other script's edition:
 * the printed characters, the other in Traditional, and the words that it
 * holds for, if not all.
 */
const OLD_USAGE = [
  ['甚', '什', /^.甚[么麼麽]/],
  ['那', '哪', /^.那[里裡裏一个個些能知儿兒]/],
  ['作', '做'],
  ['牠', '它'],
  ['他', '祂'],
  ['你', '祢'],
  ['彀', '夠'],
  ['藉', '借'],
  ['分', '份', /^[身一有无無本的]分/],
  ['像', '象', /^[形影景]像/],
  ['惟', '唯', /^[^思]惟/],
  ['记記', '紀', /^..念/],
  ['事', '侍', /^服|^..奉/],
  ['希', '稀', /^..[奇少罕]/],
  ['倚', '依', /^..[靠赖賴]/],
  ['但', '旦', /^[约約撒]/],
  ['至', '致', /^[不以]至/],
  ['姐', '姊'],
  ['痲', '麻'],
  ['傍', '旁'],
  ['繙', '翻'],
  ['借', '藉', /^..[着此以]/],
  ['蹧', '糟'],
  ['们們', '門', /^阿/],
  ['仿', '彷', /^..佛/],
  ['彷', '仿', /^..[佛彿]/],
  ['苏', '甦', /^..醒/],
  ['甦', '蘇'],
  ['复', '覆', /^[回反]/],
  ['覆', '復', /^[回反]/],
  ['侄', '姪'],
  ['姪', '侄'],
  ['鍊炼煉', '鏈', /^[锁鎖铁鐵金铜銅]|^..子/],
];

const USAGE_BY_CHARACTER = new Map(
  OLD_USAGE.flatMap(([printed, modern, context]) =>
    [...printed].map((character) => [character, {modern, context}]),
  ),
);

/** For each token of a run of characters, today's character if it differs. */
export const modernCharacters = (word) =>
  word.map(({text}, index) => {
    const usage = USAGE_BY_CHARACTER.get(text);
    if (!usage?.context) {
      return usage?.modern;
    }
    const before = word[index - 1]?.text ?? ' ';
    const after = word[index + 1]?.text ?? '';
    return usage.context.test(before + text + after) ? usage.modern : undefined;
  });

/**
 * Gives a function from a character to all that should find it: its Simplified
 * form, its regional shapes, and Traditional forms that the text doesn't use
 * for something else. So 发 finds 發 and 髮, but 發 doesn't find 髮.
 */
export function characterVariants(countOf) {
  const [fromTaiwan, fromHongKong, toSimplified] = [
    {from: 'tw', to: 't'},
    {from: 'hk', to: 't'},
    {from: 't', to: 'cn'},
  ].map((direction) => Converter(direction));
  const standard = (character) => fromHongKong(fromTaiwan(character));
  const simplified = (character) => toSimplified(standard(character));

  const families = new Map();
  for (let code = FIRST_HAN; code <= LAST_HAN; code++) {
    const character = String.fromCodePoint(code);
    const head = simplified(character);
    families.set(head, [...(families.get(head) ?? []), character]);
  }
  return (printed) => {
    const head = simplified(printed);
    // A character can be Simplified for one word and Traditional for another: 么.
    const relatives = [head, printed]
      .flatMap((each) => families.get(each) ?? [])
      .filter(
        (other) => !countOf(other) || standard(other) === standard(printed),
      );
    return [printed, head, ...relatives];
  };
}
