import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Where a compiler that the machine lacks is installed, once. */
export const toolFolder = name =>
  path.join(os.tmpdir(), `streamside-${name}-compiler`);

export const isOnPath = program =>
  process.env.PATH.split(path.delimiter).some(folder =>
    fs.existsSync(path.join(folder, program)),
  );

/** Runs a command and gives what it printed. Its complaints go to the terminal. */
export const run = ([program, ...args], options) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: ['pipe', 'pipe', 'inherit'],
    ...options,
  });
