import {parentPort, workerData} from 'node:worker_threads';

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

parentPort.on('message', ({id, indexVersion, question, preferred}) => {
  try {
    const retriever = retrieverFor(indexVersion);
    const evidence = understand(question, preferred, retriever);
    parentPort.postMessage({id, evidence});
  } catch (error) {
    parentPort.postMessage({id, error});
  }
});
