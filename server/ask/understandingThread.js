import {statSync} from 'node:fs';

import {INDEX_FILE} from '../../content/ask/index/indexFile.js';
import {createThread} from '../threads.js';

const WORKER = new URL('./understandingWorker.js', import.meta.url);

/** Each language's tables are built at its first question. */
const FIRST_QUESTIONS = {
  en: 'How can I forgive my brother, as Matthew 18 says?',
  es: '¿Cómo puedo perdonar a mi hermano, como dice Mateo 18?',
  pt: 'Como posso perdoar meu irmão, como diz Mateus 18?',
  tl: 'Paano ko mapapatawad ang kapatid ko, gaya ng sabi sa Mateo 18?',
  ko: '마태복음 18장처럼 형제를 어떻게 용서하나요?',
  'zh-Hans': '怎样照马太福音18章饶恕弟兄？',
  'zh-Hant': '怎樣照馬太福音18章饒恕弟兄？',
};

/** One thread serves all the servers of a process that read the same content. */
const threads = new Map();

const modifiedAt = (path) => statSync(path).mtimeMs;

function run({dir}, job) {
  if (!threads.has(dir)) {
    threads.set(dir, createThread(WORKER, {contentDir: dir}));
  }
  return threads.get(dir).run(job);
}

/**
 * `understand` of understand.js, run off the event loop, so that loading the
 * indexes and searching them holds up no other request.
 */
export function understandInThread(content, question, preferred) {
  const indexVersion = content.require(INDEX_FILE, modifiedAt);
  return run(content, {task: 'understand', indexVersion, question, preferred});
}

/** The care check, whose patterns take a long while to compile. It needs no index. */
export const showsDangerInThread = (content, text) =>
  run(content, {task: 'showsDanger', text});

/** Readies one language at a time, so that a real question waits for one at most. */
export async function warmThread(content, signal) {
  for (const [locale, question] of Object.entries(FIRST_QUESTIONS)) {
    if (!signal.aborted && content.find(INDEX_FILE, modifiedAt)) {
      await understandInThread(content, question, [locale]);
    }
  }
}
