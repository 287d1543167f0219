import fs from 'node:fs';
import path from 'node:path';

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
      path.join(folder, name),
    ),
  )
  .find(file => fs.existsSync(file));

export const launchOptions = { executablePath: process.env.CHROMIUM ?? onPath };

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 844 };
