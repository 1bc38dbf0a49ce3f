// What both twins of each adapter must do, as `{adapter: {name: {run, gives}}}`.
// `run(world)` uses whichever twin its bundler resolves. The world has the
// files of fileServer.js, and ways to draw and to see what the system was given.
import playerCases from './playerCases';
import storageCases from './storageCases';
import systemCases from './systemCases';

export default {...storageCases, ...playerCases, ...systemCases};
