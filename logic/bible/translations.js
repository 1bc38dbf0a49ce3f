/** `locale` names the language of a translation's book names. */
export const TRANSLATIONS = [
  {
    id: 'bsb',
    language: 'en',
    locale: 'en',
    script: 'latin',
    name: 'Berean Standard Bible',
    shortName: 'BSB',
    licence: 'public-domain',
    attribution:
      "The Holy Bible, Berean Standard Bible, BSB is produced in cooperation with Bible Hub, Discovery Bible, OpenBible.com, and the Berean Bible Translation Committee. This text of God's Word has been dedicated to the public domain.",
  },
  {
    id: 'web',
    language: 'en',
    locale: 'en',
    script: 'latin',
    name: 'World English Bible',
    shortName: 'WEB',
    licence: 'public-domain',
    attribution:
      'World English Bible. Public domain. "World English Bible" is a trademark of eBible.org.',
  },
  {
    id: 'kjv',
    language: 'en',
    locale: 'en',
    script: 'latin',
    name: 'King James Version',
    shortName: 'KJV',
    licence: 'public-domain',
    attribution:
      'King James Version (1769 text). Public domain outside the United Kingdom, where rights are vested in the Crown.',
  },
  {
    id: 'asv',
    language: 'en',
    locale: 'en',
    script: 'latin',
    name: 'American Standard Version',
    shortName: 'ASV',
    licence: 'public-domain',
    attribution: 'American Standard Version (1901). Public domain.',
  },
  {
    id: 'ylt',
    language: 'en',
    locale: 'en',
    script: 'latin',
    name: "Young's Literal Translation",
    shortName: 'YLT',
    licence: 'public-domain',
    attribution: "Young's Literal Translation (1898). Public domain.",
  },
  {
    id: 'darby',
    language: 'en',
    locale: 'en',
    script: 'latin',
    name: 'Darby Translation',
    shortName: 'Darby',
    licence: 'public-domain',
    attribution: 'Darby Translation (1890). Public domain.',
  },
  {
    id: 'rv1909',
    language: 'es',
    locale: 'es',
    script: 'latin',
    name: 'Reina-Valera 1909',
    shortName: 'RV1909',
    licence: 'public-domain',
    attribution: 'Santa Biblia, Reina-Valera 1909. Dominio público.',
  },
  {
    id: 'vbl',
    language: 'es',
    locale: 'es',
    script: 'latin',
    name: 'Versión Biblia Libre',
    shortName: 'VBL',
    licence: 'CC-BY-SA-4.0',
    attribution:
      'Versión Biblia Libre, copyright © 2018-2020 Jonathan Gallagher y Shelly Barrios de Avila. Licencia Creative Commons Atribución-CompartirIgual 4.0 (https://creativecommons.org/licenses/by-sa/4.0/). Fuente: eBible.org. Formato adaptado para esta aplicación; los autores no respaldan necesariamente los cambios.',
  },
  {
    id: 'blivre',
    language: 'pt',
    locale: 'pt',
    script: 'latin',
    name: 'Bíblia Livre',
    shortName: 'BLIVRE',
    licence: 'CC-BY-3.0-BR',
    attribution:
      'Bíblia Livre (BLIVRE), Copyright © Diego Santos, Mario Sérgio, e Marco Teles, http://sites.google.com/site/biblialivre/ - fevereiro de 2018. Licença Creative Commons Atribuição 3.0 Brasil (http://creativecommons.org/licenses/by/3.0/br/). Reprodução permitida desde que devidamente mencionados fonte e autores.',
  },
  {
    id: 'alm1911',
    language: 'pt',
    locale: 'pt',
    script: 'latin',
    name: 'Almeida 1911',
    shortName: 'ALM1911',
    licence: 'public-domain',
    attribution:
      'Bíblia Sagrada, tradução de João Ferreira de Almeida, edição de 1911. Domínio público.',
  },
  {
    id: 'adb1905',
    language: 'tl',
    locale: 'tl',
    script: 'latin',
    name: 'Ang Dating Biblia',
    shortName: 'ADB',
    licence: 'public-domain',
    attribution: 'Ang Biblia (1905), Philippine Bible Society. Public domain.',
  },
  {
    id: 'krv',
    language: 'ko',
    locale: 'ko',
    script: 'hangul',
    name: '개역한글',
    shortName: '개역한글',
    licence: 'public-domain',
    attribution: '성경전서 개역한글판 (1961), 대한성서공회.',
  },
  {
    id: 'krv-hanja',
    language: 'ko',
    locale: 'ko',
    script: 'hangul',
    name: '개역한글 국한문',
    shortName: '국한문',
    editionOf: 'krv',
    licence: 'public-domain',
    attribution: '성경전서 개역한글판 (1961) 국한문 병기, 대한성서공회.',
  },
  {
    id: 'cuvs',
    language: 'zh',
    locale: 'zh-Hans',
    script: 'hans',
    name: '和合本（简体）',
    shortName: '和合本',
    editionOf: 'cuvt',
    licence: 'public-domain',
    attribution: '圣经和合本（1919），公有领域。',
  },
  {
    id: 'cuvt',
    language: 'zh',
    locale: 'zh-Hant',
    script: 'hant',
    name: '和合本（繁體）',
    shortName: '和合本',
    licence: 'public-domain',
    attribution: '聖經和合本（1919），公有領域。',
  },
];

export const TRANSLATION_IDS = TRANSLATIONS.map(({id}) => id);

export const DEFAULT_TRANSLATION_IDS = {
  en: 'bsb',
  es: 'rv1909',
  pt: 'blivre',
  tl: 'adb1905',
  ko: 'krv',
  'zh-Hans': 'cuvs',
  'zh-Hant': 'cuvt',
};

const byId = new Map(TRANSLATIONS.map((entry) => [entry.id, entry]));

export const findTranslation = (id) => byId.get(id);

/** The Chinese Bible in that script. Other translations have only one. */
export const inScript = (id, script) =>
  byId.get(id).language === 'zh'
    ? TRANSLATIONS.find((entry) => entry.script === script).id
    : id;
