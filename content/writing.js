import {createRequire} from 'node:module';

/**
 * Corrections to OpenCC's general dictionary, found by comparing its output
 * with the Chinese Union Version, which exists in both scripts.
 */
const CHURCH_USAGE = [
  [/禰/g, '祢'],
  // "In", unless it is a distance, a neighbourhood or part of a name.
  [
    /(?<![一二兩三四五六七八九十百千萬半幾\d公英鄰故鄉克居亞馬])里(?!程|達古)/g,
    '裡',
  ],
  [/(?<=[一二兩三四五六七八九十百幾些\d]天)后/g, '後'],
  [/(?<=違)揹|揹(?=[著起負])/g, '背'],
  [/(?<=耶和華)髮/g, '發'],
  [/迴(?=轉)/g, '回'],
  [/儘(?=[心性意力])/g, '盡'],
  [/舍(?=[命己了棄])/g, '捨'],
  [/(?<=不)準(?![確備時])/g, '准'],
  [/(?<=默)唸/g, '念'],
  [/矇(?=[蔽頭恩福])/g, '蒙'],
  [/睏(?=[乏倦苦])/g, '困'],
  [/齣/g, '出'],
  [/云(?=[彩柱])/g, '雲'],
  [/[幹干](?=[旱涸渴枯竭瘦])/g, '乾'],
  [/(?<=亞)幹/g, '干'],
  [/面(?=酵)/g, '麵'],
  [/鬥(?=底|麵)/g, '斗'],
  [/(?<=希伯)侖/g, '崙'],
  [/硃(?=紅)/g, '朱'],
  [/昇(?=天)/g, '升'],
  [/脩/g, '修'],
  [/剋(?=[制扣己])/g, '克'],
  [/兇(?=惡)/g, '凶'],
  [/(?<=聯)系/g, '繫'],
  [/(?<=相)沖(?=突)/g, '衝'],
  [/(?<=人)制(?=造)/g, '製'],
  [/(?<=顯明)瞭/g, '了'],
  [/鍊(?=[金銀淨])/g, '煉'],
  [/(?<=[們我你人])舍(?=的)|舍(?=[下去身])/g, '捨'],
  // "By means of", as against borrowing.
  [/借(?=[著此]|基督|悔改|洗禮|禱告|做事|這光)/g, '藉'],
];

let convert;

function loadConverter() {
  const {Converter} = createRequire(import.meta.url)('opencc-js/cn2t');
  const general = Converter({from: 'cn', to: 'tw'});
  return (text) =>
    CHURCH_USAGE.reduce(
      (converted, [pattern, right]) => converted.replace(pattern, right),
      general(text),
    );
}

/** Simplified Chinese in Traditional script, through arrays and objects. */
export function toTraditional(value) {
  if (typeof value === 'string') {
    convert ??= loadConverter();
    return convert(value);
  }
  if (Array.isArray(value)) {
    return value.map(toTraditional);
  }
  if (value && typeof value === 'object') {
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, toTraditional(item)]),
    );
  }
  return value;
}

/** Our own writing in one locale; `zh-Hant` is derived from `zh-Hans`. */
export const inLocale = (byLocale, locale) =>
  locale === 'zh-Hant' ? toTraditional(byLocale['zh-Hans']) : byLocale[locale];
