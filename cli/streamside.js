#!/usr/bin/env node
import { program } from 'commander';
import * as commands from './commands.js';

program
  .name('streamside')
  .description(
    'The Streamside server. Settings come from the environment; see docs/hosting.md.',
  );
Object.values(commands).forEach(addCommand => addCommand(program));

await program.parseAsync().catch(error => program.error(error.message));
