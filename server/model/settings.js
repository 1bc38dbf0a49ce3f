import {numberSetting} from '../settings.js';

export default {
  AI_CALLS_PER_ACCOUNT: numberSetting(1, 1e9).default(100),
  AI_CALLS_PER_SERVER: numberSetting(1, 1e9).default(5000),
  // The app waits 20 s, and the rest of the request needs a little of that.
  AI_TIMEOUT_MS: numberSetting(1, 600_000).default(18_000),
};
