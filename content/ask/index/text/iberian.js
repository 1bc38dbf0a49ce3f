import snowball from 'snowball-stemmers';
import {foldLetters} from '../../../../logic/search/fold.js';

/**
 * People often type without accents, so words arrive without them. Snowball
 * needs them on these endings, and they are put back for it.
 */
function stemmerFor(language, accentedEndings) {
  const stemmer = snowball.newStemmer(language);
  const accented = new Map(
    accentedEndings.split(' ').map((ending) => [foldLetters(ending), ending]),
  );
  const ending = new RegExp(`(?<=..)(?:${[...accented.keys()].join('|')})$`);
  return (word) =>
    foldLetters(
      stemmer.stem(word.replace(ending, (plain) => accented.get(plain))),
    );
}

export const spanishStem = stemmerFor(
  'spanish',
  'ación ución ió ía ías ían íamos ará arán erá erán irá irán aré eré iré áis éis ábamos',
);

export const portugueseStem = stemmerFor(
  'portuguese',
  'ação ações ência ências ância ável ível ará arão erá erão irá irão ávamos íamos',
);
