import {GRAMMAR_JOINER} from '../../../logic/api/study.js';
import {memoize} from '../../memoize.js';

const RECORD = /^(\S+)\t"?(Function=.*)\r?\n.*\r?\n\t(.*)/gm;

const PLAINER = {
  Common: '',
  Type: '',
  'Either gender': '',
  First: '1st',
  Second: '2nd',
  Third: '3rd',
  Proper: 'name',
  Individual: 'name of a person',
  Location: 'of a place',
  Numerical: 'number',
  'Numerical position': 'ordinal number',
  'Particle or Disjunctive': 'particle',
  'Conjunction+Imperfect': 'imperfect with "and"',
  'Definite article (Hebrew)': 'definite article',
  'Definite article (Aramaic)': 'definite article',
};

/** The fields of a record, in the groups and the order that they are read. */
const PHRASES = [
  ['Function'],
  ['Stem', 'Tense', 'Voice', 'Mood', 'Form'],
  ['Person', 'Case', 'Gender', 'Number'],
  ['State'],
  ['Name type'],
  ['Extra'],
];

function wordFor(field, value) {
  if (field === 'Name type' && /Gentilic/.test(value)) {
    return 'of a people';
  }
  if (field === 'Name type' && value === 'Location') {
    return 'name of a place';
  }
  const word =
    field === 'Stem' ? value : (PLAINER[value] ?? value.toLowerCase());
  return field === 'Person' ? `${word.slice(0, 3)} person` : word;
}

function labelOf(record) {
  const fields = new Map(
    record
      .replace(/\(hence[^)]*\)|"/g, '')
      .split(';')
      .map((pair) => pair.split('=').map((side) => side.trim())),
  );
  return PHRASES.map((names) =>
    names
      .filter((name) => fields.get(name))
      .map((name) => wordFor(name, fields.get(name)))
      .filter(Boolean)
      .join(' '),
  )
    .filter(Boolean)
    .join(', ')
    .replace(/^noun, name, of a place/, 'name of a place')
    .replace(/^noun, name\b/, 'name')
    .replace(/^suffix, personal/, 'pronoun ending');
}

const explanationOf = (line) =>
  line
    .replaceAll('"', '')
    .replace(/\b[A-Z]{2,}\b/g, (shouted) => shouted.toLowerCase())
    .replace('specific a ', 'a specific ')
    .replace(/\s+/g, ' ')
    .trim();

/** A Hebrew code names its language once, before the first of its parts. */
const partsOf = (code, isGreek) =>
  isGreek
    ? code.split(/ ?[/+] ?/)
    : code
        .slice(1)
        .split('/')
        .filter(Boolean)
        .map((part) => code[0] + part);

/**
 * Gives `ofHebrew(code)` and `ofGreek(code)` → `{grammar, notes}`, both empty
 * for a code that the tables lack. `notes` explains each part of `grammar`.
 */
export function readGrammar(source) {
  const records = new Map();
  for (const path of source.paths) {
    for (const [, code, fields, line] of source.text(path).matchAll(RECORD)) {
      records.set(code, [labelOf(fields), explanationOf(line)]);
    }
  }
  const describer = (isGreek) =>
    memoize((code) => {
      const parts = partsOf(code, isGreek).map((part) => records.get(part));
      const notes = parts.every(Boolean) ? parts : [];
      return {
        grammar: notes.map(([label]) => label).join(GRAMMAR_JOINER),
        notes,
      };
    });
  return {ofHebrew: describer(false), ofGreek: describer(true)};
}
