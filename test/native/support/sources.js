import fs from 'node:fs';

/** Every file under a folder with this ending, as `{file, text}`. */
export const readSources = (folder, ending) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter(file => file.endsWith(ending) && !/^(Pods|build)\//.test(file))
    .map(file => ({
      file: `${folder}/${file}`,
      text: fs.readFileSync(`${folder}/${file}`, 'utf8'),
    }));

export const SWIFT = readSources('ios', '.swift');
export const OBJECTIVE_C = readSources('ios', '.m');
export const KOTLIN = readSources('android/app/src', '.kt');

export const MANIFEST = fs.readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);
