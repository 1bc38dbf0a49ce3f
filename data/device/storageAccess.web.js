import {startWorker} from './browser/storageWorker';
import {claimTab} from './browser/tabClaim';

export {stealTab as takeOverStorage} from './browser/tabClaim';

export async function watchStorageAccess(onProblem) {
  try {
    await startWorker();
    const {lost} = await claimTab();
    await lost;
    onProblem('other_tab');
  } catch (error) {
    onProblem(error.code);
  }
}
