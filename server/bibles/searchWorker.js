import {workerData as contentDir} from 'node:worker_threads';

import {searchBible} from '../../logic/search/search.js';
import {createBuiltContent} from '../content/builtContent.js';
import {answerJobs} from '../threads.js';
import {openForServing} from './openForServing.js';

const content = createBuiltContent(contentDir);

// As text, a result crosses to the other thread faster than as objects.
answerJobs(async ({id, query, page}) => {
  const bible = content.require(`bibles/${id}.db`, openForServing);
  return JSON.stringify(await searchBible(bible, id, query, page));
});
