import {I18n} from 'i18n-js';

import en from './translations/en.json' with {type: 'json'};
import es from './translations/es.json' with {type: 'json'};
import ko from './translations/ko.json' with {type: 'json'};
import pt from './translations/pt.json' with {type: 'json'};
import tl from './translations/tl.json' with {type: 'json'};
import zhHans from './translations/zh-Hans.json' with {type: 'json'};
import zhHant from './translations/zh-Hant.json' with {type: 'json'};

export const STRINGS = {
  en,
  es,
  pt,
  tl,
  ko,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};

const i18n = new I18n();
i18n.translations = STRINGS;

/** `t('pageName.key', {values})` for one locale. */
export const stringsFor = (locale) => (key, values) =>
  i18n.t(key, {...values, locale});
