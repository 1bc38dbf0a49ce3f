import snowball from 'snowball-stemmers';

const stemmer = snowball.newStemmer('english');

/** Each entry is a word, then the forms that a stemmer can't bring to it. */
const IRREGULAR = `
  arise arose arisen, bear borne, become became, begin began begun, bind bound,
  bite bitten, blow blew blown, break broke broken brake, bring brought,
  brother brethren, build built, burn burnt, buy bought, catch caught,
  child children, choose chose chosen, come came, deal dealt, die dying,
  dig dug, draw drew drawn, drink drank, drive drove driven, dwell dwelt,
  eat ate eaten, fall fell fallen, feed fed, feel felt, fight fought,
  find found, flee fled, foot feet, forbid forbade forbidden,
  forget forgot forgotten, forgive forgave forgiven, forsake forsook forsaken,
  give gave given, go went gone goes, grow grew grown, hang hung, hear heard,
  hide hid hidden, hold held, honor honour, keep kept, know knew known,
  labor labour, lay laid, lead led, leave left, lend lent, lose lost, make made,
  man men, meet met, neighbor neighbour neighbours, overcome overcame, ox oxen,
  pay paid, pray prayer prayers, ride rode, rise rose risen, run ran,
  savior saviour, see saw seen, seek sought, sell sold, send sent, shake shook,
  show shew shewed shown, sing sang sung, sit sat, slay slew slain, sleep slept,
  speak spoke spoken spake, spend spent, stand stood, steal stole stolen,
  strike struck, swear swore sworn, take took taken, teach taught, tear tore torn,
  thief thieves, think thought, throw threw thrown, tooth teeth,
  understand understood, wear wore worn, weep wept, wife wives, win won,
  woman women, write wrote written, tell told, lord jehovah yahweh,
  baptize baptism baptisms baptise baptised, obey obedience obedient,
  marry marriage marriages, tempt temptation temptations, create creation,
  believe belief, justify justification, sanctify sanctification,
  crucify crucifixion, redeem redemption, anxious anxiety, anger angry,
  patient patience, humble humility, jealous jealousy, poor poverty`;

const BASE_FORMS = new Map(
  IRREGULAR.split(',').flatMap((entry) => {
    const [base, ...forms] = entry.trim().split(' ');
    return forms.map((form) => [form, base]);
  }),
);

const OLD_VERB_ENDING = /(?<=[a-z]{3})eth$/;

export const englishStem = (word) =>
  stemmer.stem(BASE_FORMS.get(word) ?? word.replace(OLD_VERB_ENDING, 'ed'));
