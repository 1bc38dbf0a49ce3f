import {parentPort, workerData} from 'node:worker_threads';

import {openRetriever} from './retrieval/retriever.js';
import {createUnderstanding} from './understand.js';

const understand = createUnderstanding(await openRetriever(workerData));

parentPort.on('message', async ({id, question, preferred}) => {
  try {
    parentPort.postMessage({
      id,
      evidence: await understand(question, preferred),
    });
  } catch (error) {
    parentPort.postMessage({id, error});
  }
});
