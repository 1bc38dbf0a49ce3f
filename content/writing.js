import {createRequire} from 'node:module';

/** Church usage where OpenCC's general dictionary chooses otherwise. */
const CHURCH_USAGE = [['禰', '祢']];

let convert;

function loadConverter() {
  const {Converter, CustomConverter} = createRequire(import.meta.url)(
    'opencc-js/cn2t',
  );
  const general = Converter({from: 'cn', to: 'tw'});
  const church = CustomConverter(CHURCH_USAGE);
  return (text) => church(general(text));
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
