import {createRequire} from 'node:module';
import {PUBLISHED_FOLDERS} from './languages.js';
import {chapterIdOf} from './verses.js';

const ENTITIES = {quot: '"', amp: '&', nbsp: ' ', '#39': "'", '#x27': "'"};

const plainText = (html) =>
  html
    .replace(/<[^>]*>/g, '')
    .replace(/&([#\w]+);/g, (entity, name) => ENTITIES[name] ?? entity)
    .replace(/\s+/g, ' ')
    .trim();

/** The published `{question, answer, range}` in a language, by chapter id. */
export function readPublished(source, language) {
  const byChapter = new Map();
  const items = (source?.paths ?? [])
    .filter((path) => path.startsWith(`${PUBLISHED_FOLDERS[language]}/`))
    .flatMap((path) => source.json(path));
  for (const {content, index_reference: reference} of items) {
    const [start, end = start] = reference.split('-').map(Number);
    const [question, ...answer] = content.split('</p>');
    const id = chapterIdOf(start);
    byChapter.set(id, byChapter.get(id) ?? []);
    byChapter.get(id).push({
      question: plainText(question),
      answer: plainText(answer.join(' ')),
      range: {start, end},
    });
  }
  return byChapter;
}

/** Gives a function that puts a published item in a translation's script. */
export function converterFor({script}) {
  if (script !== 'hans') {
    return (item) => item;
  }
  // The Chinese questions are published in Traditional script only.
  const {Converter} = createRequire(import.meta.url)('opencc-js/t2cn');
  const convert = Converter({from: 'tw', to: 'cn'});
  return ({question, answer, range}) => ({
    question: convert(question),
    answer: convert(answer),
    range,
  });
}
