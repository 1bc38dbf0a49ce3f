// Entry points are the files that are found by name or started by address.
export default {
  entry: [
    'web/main.js',
    '**/*.web.{js,jsx}',
    'server/*/{commands,reportable,routes,settings,userData}.js',
    'server/*/*{Process,Worker}.js',
    'server/migrations/*.js',
    'content/*/steps.js',
    'content/*/**/build[A-Z]*.js',
    'content/pipeline/worker.js',
    'scripts/*.{js,cjs}',
    'bench/*.bench.js',
    'bench/ask/care/train.js',
    'bench/search/firstSearch.js',
    '{__tests__,e2e}/**/*.test.{js,jsx}',
    '__tests__/support/{sampleSteps,serveInstallation}.js',
  ],
  project: ['**/*.{js,jsx,cjs}'],
  // Jest brings the first, and a test loads the second by a computed path.
  ignoreDependencies: ['babel-jest', 'bible-passage-reference-parser'],
  ignoreBinaries: ['espeak-ng', 'taskset'],
  // ESLint checks imports, and knows the browser's .web.js twins.
  exclude: ['unresolved', 'duplicates'],
};
