import {findTranslation} from '../../../logic/bible/translations.js';
import {
  followsApostrophe,
  groupWords,
  isCharacter,
} from '../../../logic/search/tokens.js';
import {modernCharacters} from './chinese.js';
import {modernSyllables} from './korean.js';
import {endsInOneWord} from './spellings.js';

/** Stands in a form between a character and another that finds it there. */
export const ALSO = '/';

/** Hanja spell the syllables just before their bracket, one for one. */
function hanjaOf(word) {
  const hanja = [];
  word.forEach((token, index) => {
    [...(token.hanja ?? '')].reverse().forEach((character, back) => {
      hanja[index - back] = character;
    });
  });
  return hanja;
}

function addCharacters(entries, word, language) {
  const others =
    language === 'ko'
      ? [hanjaOf(word), modernSyllables(word)]
      : [modernCharacters(word)];
  word.forEach(({text, position, width}, index) => {
    const form = [text, ...others.map((row) => row[index])]
      .filter(Boolean)
      .join(ALSO);
    entries.push({form, position, width});
  });
}

/** Beth-lehem-judah is entered as its parts, Beth-lehem and Beth-lehem-judah. */
function addParts(entries, word) {
  let joined = '';
  word.forEach((token, index) => {
    const form = token.text.toLowerCase();
    entries.push({form, position: token.position, width: token.width});
    if (index === 0) {
      joined = form;
      return;
    }
    joined += (followsApostrophe(token) ? "'" : '-') + form;
    entries.push({
      form: joined,
      position: word[0].position,
      width: token.position + token.width - word[0].position,
    });
  });
}

/** "for ever" is entered as if it had a hyphen too. */
function addJoinedPairs(entries, tokens, translationId) {
  tokens.forEach(({text, position, width}, index) => {
    const next = tokens[index + 1];
    const before = tokens[index - 1]?.text;
    if (
      next?.before === ' ' &&
      endsInOneWord(translationId, [before, text, next.text])
    ) {
      const form = `${text}-${next.text}`.toLowerCase();
      entries.push({form, position, width: width + next.width});
    }
  });
}

/** What the index holds for a verse: `{form, position, width}` for each form. */
export function entriesOf(tokens, translationId) {
  const {language} = findTranslation(translationId);
  const entries = [];
  for (const word of groupWords(tokens)) {
    if (isCharacter(word[0])) {
      addCharacters(entries, word, language);
    } else {
      addParts(entries, word);
    }
  }
  addJoinedPairs(entries, tokens, translationId);
  return entries;
}
