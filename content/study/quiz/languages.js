/** The English translation through which every other's words are found. */
export const PIVOT_ID = 'web';

/** The folders of the published questions, by language. */
export const PUBLISHED_FOLDERS = {en: 'eng', pt: 'por', zh: 'zht'};

/** What is asked of a verse with a gap, and of a chapter's lines. */
export const PROMPTS = {
  en: {
    gap: (place) => `Which word is missing from ${place}?`,
    line: (place) => `Which of these is found in ${place}?`,
  },
  es: {
    gap: (place) => `¿Qué palabra falta en ${place}?`,
    line: (place) => `¿Cuál de estas frases aparece en ${place}?`,
  },
  pt: {
    gap: (place) => `Qual palavra falta em ${place}?`,
    line: (place) => `Qual destas frases aparece em ${place}?`,
  },
  tl: {
    gap: (place) => `Anong salita ang nawawala sa ${place}?`,
    line: (place) => `Alin sa mga ito ang mababasa sa ${place}?`,
  },
  ko: {
    gap: (place) => `${place}의 빈칸에 들어갈 말은 무엇입니까?`,
    line: (place) => `다음 중 ${place}에 나오는 말씀은 무엇입니까?`,
  },
  'zh-Hans': {
    gap: (place) => `${place} 的空格里应填哪个词？`,
    line: (place) => `以下哪一句出自${place}？`,
  },
  'zh-Hant': {
    gap: (place) => `${place} 的空格裡應填哪個詞？`,
    line: (place) => `以下哪一句出自${place}？`,
  },
};
