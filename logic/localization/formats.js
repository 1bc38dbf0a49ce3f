import moment from 'moment';
import 'moment/locale/es.js';
import 'moment/locale/fil.js';
import 'moment/locale/ko.js';
import 'moment/locale/pt-br.js';
import 'moment/locale/zh-cn.js';
import 'moment/locale/zh-tw.js';

// Loading a locale makes it moment's default.
moment.locale('en');

const TAGS = {pt: 'pt-BR', tl: 'fil', 'zh-Hans': 'zh-CN', 'zh-Hant': 'zh-TW'};
const tagOf = (locale) => TAGS[locale] ?? locale;

/** A moment that prints in the locale: `.format('LL')`, `.format('LT')`. */
export const localMoment = (value, locale) =>
  moment(value).locale(tagOf(locale));

// Making a format takes far longer than using it.
const numberFormats = {};

export function formatNumber(value, locale) {
  numberFormats[locale] ??= new Intl.NumberFormat(tagOf(locale), {
    maximumFractionDigits: 1,
  });
  return numberFormats[locale].format(value);
}

export const formatMegabytes = (bytes, locale) =>
  `${formatNumber(bytes / 1_000_000, locale)} MB`;
