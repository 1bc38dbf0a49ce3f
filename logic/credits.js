/**
 * The works besides the Bibles that the app shows or draws on, by the id of
 * their pin. Each painting and reading also carries its own credit.
 */
export const CREDITS = {
  'spurgeon-morning-evening':
    'C. H. Spurgeon, Morning and Evening. Public domain.',
  'daily-light':
    'Bagster family, Daily Light on the Daily Path (1875). Public domain.',
  mhcc: "Matthew Henry's Concise Commentary on the Whole Bible. Public domain. Markdown edition by LyteWord.",
  'mhc-2-kings':
    "Matthew Henry's Complete Commentary on the Whole Bible. Public domain.",
  'step-interlinear':
    'STEP Bible (www.STEPBible.org), based on work at Tyndale House, Cambridge. CC BY 4.0. Converted to JSON by the TheologAI project.',
  'step-words':
    'The original work by STEPBible.org, and Arabic Bible Outreach Ministry, is available for free at https://github.com/STEPBible/STEPBible-Data/tree/master/Tagged-Bibles/Arabic%20Bibles. CC BY-SA 4.0. Changed here: the Arabic is left out, the words are put in their original order, and the transliteration is restyled.',
  'translation-questions':
    'unfoldingWord® Translation Questions © 2022 unfoldingWord, CC BY-SA 4.0.',
  naves:
    "Nave's Topical Bible (public domain), from BibleData by Brady Stephenson, CC BY 4.0.",
  'openbible-cross-references': 'Cross-references from OpenBible.info, CC BY.',
  'openbible-topic-scores': 'Topical data from OpenBible.info, CC BY.',
  'westminster-confession':
    'Confessions from Creeds.json by NonlinearFruit. Public domain.',
};
