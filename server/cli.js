#!/usr/bin/env node
import {readFileSync} from 'node:fs';

import {Command} from 'commander';

import {withDatabase} from './database/openDatabase.js';
import {loadSettings} from './settings.js';
import {explainFailure} from './startup/explainFailure.js';
import {loadFromTopics} from './topics.js';

const {name, description, version} = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url)),
);

const program = new Command(name).description(description).version(version);

// Read on use, so that a wrong setting doesn't hide --help.
const readSettings = () => loadSettings(process.env);
const tools = {
  readSettings,
  withDatabase: async (work) => withDatabase(await readSettings(), work),
};
for (const addCommands of await loadFromTopics('commands.js')) {
  addCommands(program, tools);
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
