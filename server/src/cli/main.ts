#!/usr/bin/env node
import { runCommand } from './commands';
import { exitOnFailure } from './exit';

await exitOnFailure(() => runCommand(process.argv.slice(2)));
