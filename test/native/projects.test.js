import fs from 'node:fs';
import plist from 'plist';
import { FONTS } from '../../src/constants/tokens.js';
import {
  KOTLIN,
  MANIFEST,
  OBJECTIVE_C,
  SWIFT,
  readSources,
} from './support/sources.js';
import { APP_TARGET, TARGETS } from './support/xcodeProject.js';

const info = plist.parse(fs.readFileSync('ios/Streamside/Info.plist', 'utf8'));

test('every iOS source file is in a target, and every listed file exists', () => {
  const compiled = TARGETS.flatMap(target => target.sources);
  expect(new Set(compiled)).toEqual(
    new Set([...SWIFT, ...OBJECTIVE_C].map(({ file }) => file)),
  );
  expect(
    TARGETS.flatMap(target => target.resources).filter(
      file => !fs.existsSync(file),
    ),
  ).toEqual([]);
});

test.each(Object.values(FONTS))(
  'iOS bundles and declares the font %s',
  font => {
    expect(APP_TARGET.resources).toContain(`assets/fonts/${font}.ttf`);
    expect(info.UIAppFonts).toContain(`${font}.ttf`);
  },
);

test('both platforms answer streamside:// links', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['streamside']);
  expect(MANIFEST).toContain('android:scheme="streamside"');
});

test('every class that the Android manifest names exists', () => {
  const named = [...MANIFEST.matchAll(/android:name="(\.[\w.]+)"/g)].map(
    ([, name]) =>
      `android/app/src/main/java/app/streamside${name.replaceAll('.', '/')}.kt`,
  );
  expect(KOTLIN.map(({ file }) => file)).toEqual(expect.arrayContaining(named));
});

test('every Android resource that is used exists', () => {
  const folder = 'android/app/src/main/res';
  const xml = readSources(folder, '.xml')
    .map(({ text }) => text)
    .join();
  const namesIn = (text, pattern) =>
    [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
  const defined = [
    ...namesIn(
      fs.readdirSync(folder, { recursive: true }).join('\n'),
      /^([a-z]+)[\w-]*\/(\w+)/gm,
    ),
    ...namesIn(xml, /<(string|color|style) name="(\w+)"/g),
    ...namesIn(xml, /@\+(id)\/(\w+)/g),
  ];
  const used = [
    ...namesIn(MANIFEST + xml, /@([a-z]+)\/(\w+)/g),
    ...namesIn(
      KOTLIN.map(({ text }) => text).join(),
      /[^.\w]R\.([a-z]+)\.(\w+)/g,
    ),
  ];
  // Names that start with abc_ come from AppCompat.
  const ours = used.filter(name => !name.includes('/abc_'));
  expect(ours.filter(name => !defined.includes(name))).toEqual([]);
});
