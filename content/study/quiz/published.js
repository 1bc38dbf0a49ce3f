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

/** The Chinese questions are published in Traditional script only. */
function converterFor(script) {
  if (script !== 'hans') {
    return (text) => text;
  }
  const {Converter} = createRequire(import.meta.url)('opencc-js/t2cn');
  return Converter({from: 'tw', to: 'cn'});
}

/** The published `{question, answer, range}` in a language, by chapter id. */
export function readPublished(source, {language, script}) {
  const convert = converterFor(script);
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
      question: convert(plainText(question)),
      answer: convert(plainText(answer.join(' '))),
      range: {start, end},
    });
  }
  return byChapter;
}
