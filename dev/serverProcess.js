import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createThrowAwayDatabase } from './throwAwayDatabase.js';

/** An empty folder and database, for running the real command as a process of its own. */
export const createThrowAwayHost = async databaseServerUrl => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'streamside-'));
  const database = await createThrowAwayDatabase(databaseServerUrl);
  const settings = {
    PORT: '0',
    PACKS: 'core',
    DATA_DIR: folder,
    DATABASE_URL: database.url,
  };
  const started = [];

  const run = (words, environment) => {
    const child = spawn(process.execPath, ['cli/streamside.js', ...words], {
      env: { ...settings, ...environment },
    });
    let output = '';
    [child.stdout, child.stderr].forEach(stream =>
      stream.on('data', text => (output += text)),
    );
    const ended = once(child, 'close').then(([code]) => ({ code, output }));
    const stop = signal => {
      child.kill(signal);
      return ended;
    };
    started.push(stop);
    return { child, ended, stop };
  };

  return {
    folder,
    /** Resolves `{code, output}` when the command has ended. */
    command: (words, environment) => run(words, environment).ended,

    serve: async environment => {
      const { child, ended, stop } = run(['serve'], environment);
      const url = await new Promise((resolve, reject) => {
        child.stdout.on('data', text => {
          const [, address] = /running at (\S+)/.exec(text) ?? [];
          return address && resolve(address);
        });
        ended.then(({ output }) => reject(new Error(output)));
      });
      return { url, stop };
    },

    discard: async () => {
      await Promise.all(started.map(stop => stop('SIGKILL')));
      await database.discard();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
};
