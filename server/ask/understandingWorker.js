import {workerData} from 'node:worker_threads';

import {showsDanger} from '../../logic/ask/care.js';
import {answerJobs} from '../threads.js';
import {openRetriever} from './retrieval/retriever.js';
import {createUnderstanding} from './understand.js';

const understand = createUnderstanding();
let opened;

function retrieverFor(indexVersion) {
  if (opened?.indexVersion !== indexVersion) {
    const retriever = openRetriever(workerData);
    opened?.retriever.close();
    opened = {indexVersion, retriever};
  }
  return opened.retriever;
}

const TASKS = {
  showsDanger: ({text}) => showsDanger(text),
  understand: ({indexVersion, question, preferred}) =>
    understand(question, preferred, retrieverFor(indexVersion)),
};

answerJobs((job) => TASKS[job.task](job));
