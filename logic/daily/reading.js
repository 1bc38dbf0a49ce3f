const WORDS_A_MINUTE = 200;

/** About how long the day's readings take. */
export function readingMinutes(readings) {
  const text = readings.flatMap(({paragraphs}) => paragraphs).join(' ');
  return Math.max(1, Math.round(text.split(/\s+/).length / WORDS_A_MINUTE));
}

/** The readings are English: others, and a day without any, get the passage. */
export const leadsWithReadings = (day, locale) =>
  locale === 'en' && day.readings.length > 0;
