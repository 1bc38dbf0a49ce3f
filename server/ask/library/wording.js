import {isSpaced} from '../../../logic/localization/locales.js';
import {foldWords} from './foldWords.js';

const CHARACTERS_PER_WORD = 2;
const ASKS =
  /[?？¿吗嗎呢]|[나가까]요|[니습]까|^(?:is|are|do|does|can|should|may|will) | ba(?:ng)? /i;
const KOREAN_PARTICLE = '(?:에서|이란|[은는이가을를의에란서])?';

/** Latin words are listed whole, Korean ones by their start. */
function patternOf(list, locale) {
  const choices = foldWords(list)
    .split(' ')
    .sort((a, b) => b.length - a.length)
    .join('|');
  if (isSpaced(locale)) {
    return `(?<!\\S)(?:${choices})(?!\\S)`;
  }
  return locale === 'ko' ? `(?<!\\S)(?:${choices})\\S*` : choices;
}

/** Tests on a question's folded words, from one locale of wording.json. */
export function compileWording(lists, locale) {
  const pattern = (name, flags) =>
    new RegExp(patternOf(lists[name], locale), flags);
  const frame = pattern('frame', 'g');
  const people = pattern('people');
  const worldly = pattern('worldly');
  const sacred = pattern('sacred');
  const relating = pattern('relating');
  const verse = pattern('verse');
  const requesting = pattern('requesting');
  const author = pattern('author');
  const secular = pattern('secular');
  const inquiring = pattern('inquiring');
  const overview = pattern('overview');
  const aroundName = RegExp(
    patternOf(`${lists.overview} ${lists.aside}`, locale),
    'g',
  );
  const besideCue = RegExp(
    patternOf(
      `${lists.frame} ${lists.overview} ${lists.aside} ${lists.filler}`,
      locale,
    ),
    'g',
  );
  const jesus = pattern('jesus');
  const contents = RegExp(lists.asksContents ?? '(?!)');
  const ordinal = RegExp(`(?:${lists.ordinal ?? '(?!)'})$`);
  const verses = pattern('verse', 'g');
  const requests = pattern('requesting', 'g');
  const withoutSongVerse = (words) =>
    secular.test(words) ? words.replace(verses, ' ') : words;
  // Korean shows the speaker and the tense in its endings.
  const marks = (name) =>
    locale === 'ko' ? RegExp(lists[name].replaceAll(' ', '|')) : pattern(name);
  const personal = marks('personal');
  const story = marks('story');
  const who = marks('who');
  const open = marks('open');
  const saying = marks('saying');
  const kinChoices = lists.choices.kin.replaceAll('$', '\\b');
  const kin = RegExp(
    isSpaced(locale) ? `(?<!\\S)(?:${kinChoices})\\w*` : lists.choices.kin,
    'g',
  );
  const idioms = lists.idioms.split('|').map(foldWords);
  const relations = new Set(lists.relations.split('|').map(foldWords));
  const ofAnother = (side, anchor) =>
    lists.ofAnother[side].map((source) =>
      RegExp(anchor(source.replace('<kin>', kinChoices))),
    );
  const anotherBefore = ofAnother('before', (source) => `${source}$`);
  const anotherAfter = ofAnother('after', (source) => `^${source}`);

  const asksOpenly = (words) =>
    open.test(isSpaced(locale) ? words.split(' ', 2).join(' ') : words);

  const countWords = (words) =>
    locale === 'zh-Hans'
      ? Math.ceil(words.replaceAll(' ', '').length / CHARACTERS_PER_WORD)
      : words.split(' ').filter(Boolean).length;

  return {
    idioms,
    withoutIdioms: (words) =>
      idioms.reduce((left, idiom) => left.replace(idiom, ' '), words),
    namesTheSacred: (words) => sacred.test(words),
    namesBiblePeople: (words) => people.test(words),
    namesJesus: (words) => jesus.test(words),
    isPersonal: (words) => personal.test(words),
    /** "What did...?" asks about a story, not for counsel or doctrine. */
    asksWhatHappened: (words) => story.test(words) && !personal.test(words),
    asksWho: (words) => who.test(words) && !personal.test(words),
    /** Of unfolded text. "What...?" seldom takes a side, as "May I...?" does. */
    asksYesOrNo: (question) =>
      ASKS.test(question) && !asksOpenly(foldWords(question)),
    /** Of unfolded text: it opens with the asker's life, not with a question. */
    confides(question) {
      const [opening] = question.replace('怎么办', '').split(/[.,;!，。！]/);
      const words = foldWords(opening);
      return (
        personal.test(words) &&
        !ASKS.test(opening) &&
        !asksOpenly(words) &&
        !inquiring.test(foldWords(question))
      );
    },
    /** Recipes, sport, code: words that may be in the Bible, on other matters. */
    isWorldly: (words) =>
      worldly.test(words) && !sacred.test(withoutSongVerse(words)),
    /** "Which verse says...?" seeks one text, and a song has verses too. */
    asksForVerse: (words) =>
      verse.test(words) && !saying.test(words) && !secular.test(words),
    isRequest: (words) => requesting.test(words),
    withoutRequest: (words) =>
      words.replace(verses, ' ').replace(requests, ' '),
    asksWhatItSays: (words) => author.test(words) && saying.test(words),
    asksForOverview: (words) => overview.test(words) || contents.test(words),
    /** Of a name that was found: "1 Peter", "the second Adam". */
    isNumbered: ({preceding}) => ordinal.test(preceding),
    /** Whether all but this name is words such as "who was" and "summary of". */
    asksOnlyAbout: (words, name) =>
      !words
        .replace(RegExp(name + (locale === 'ko' ? KOREAN_PARTICLE : '')), ' ')
        .replace(aroundName, '')
        .trim(),
    namesKin: (words) => words.search(kin) >= 0,
    withoutKin: (words) => words.replace(kin, ' '),
    isOnGettingAlong: (words) => relating.test(words),
    /** Of a term that was found: "Does God get tired?", "My wife is jealous". */
    isSaidOfAnother: ({preceding, following}) =>
      anotherBefore.some((one) => one.test(preceding)) ||
      anotherAfter.some((one) => one.test(following)),
    /** "My husband" may be the subject, or only someone in the story. */
    mayBeInPassing: (term) => relations.has(term),

    /** How many words are neither these terms nor the frame of any question. */
    countOtherWords(words, terms) {
      const ending = locale === 'ko' ? '\\S*' : '';
      const rest = terms
        .reduce((left, term) => left.replace(RegExp(term + ending), ' '), words)
        .replace(frame, ' ');
      return countWords(rest);
    },
    /** How many of the words outside a cue add something to the question. */
    countBesideCue: (rest) => countWords(rest.replace(besideCue, ' ')),
  };
}
