export const LOCALES = ['en', 'es', 'pt', 'tl', 'ko', 'zh-Hans', 'zh-Hant'];

export const LOCALE_NAMES = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  tl: 'Filipino',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

/** Whether a locale's words can be told by the spaces around them. */
export const isSpaced = (locale) => locale !== 'ko' && !locale.startsWith('zh');

const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

/** The locale for a tag such as `pt-BR`, `fil` or `zh_TW`, or null. */
export function matchLocale(tag) {
  const [language, ...rest] = tag.trim().toLowerCase().split(/[-_]/);
  if (language === 'zh') {
    const traditional =
      !rest.includes('hans') &&
      rest.some(
        (part) => part === 'hant' || TRADITIONAL_REGIONS.includes(part),
      );
    return traditional ? 'zh-Hant' : 'zh-Hans';
  }
  if (language === 'fil') {
    return 'tl';
  }
  return LOCALES.includes(language) ? language : null;
}
