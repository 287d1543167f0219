import fs from 'node:fs';
import path from 'node:path';

// The headless shell comes first: it takes half the processor time.
const onPath = process.env.PATH.split(path.delimiter)
  .flatMap(folder =>
    [
      'chromium-headless-shell',
      'chromium',
      'chromium-browser',
      'google-chrome',
    ].map(name => path.join(folder, name)),
  )
  .find(file => fs.existsSync(file));

export const launchOptions = { executablePath: process.env.CHROMIUM ?? onPath };

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 844 };
