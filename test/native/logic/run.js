// Runs the pure logic of the native code on Linux: `node run.js kotlin|swift [suite]`.
//
// A suite is a folder here. Its suite.js exports `cases`, `[{name, input, expected}]`,
// and `sources`, the app's files for each language. Beside it, a .kt and a .swift file
// each define a function named as the folder, which takes one `input` (a Map in Kotlin,
// JSON Data in Swift) and returns its answer as one line of JSON.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import * as kotlin from './support/kotlin.js';
import * as swift from './support/swift.js';

const [language, only] = process.argv.slice(2);
const { extension, answer } = { kotlin, swift }[language];

const loadSuite = async name => {
  const folder = path.join(import.meta.dirname, name);
  const { sources, cases } = await import(path.join(folder, 'suite.js'));
  const drivers = fs
    .readdirSync(folder)
    .filter(file => file.endsWith(extension))
    .map(file => path.join(folder, file));
  return sources[language]
    ? {
        files: [...sources[language], ...drivers],
        cases: cases.map(each => ({ ...each, suite: name })),
      }
    : { files: [], cases: [] };
};

const suites = await Promise.all(
  fs
    .readdirSync(import.meta.dirname, { recursive: true })
    .filter(file => path.basename(file) === 'suite.js')
    .map(file => path.dirname(file))
    .filter(name => !only || name === only)
    .map(loadSuite),
);
const files = [...new Set(suites.flatMap(suite => suite.files))];
const cases = suites.flatMap(suite => suite.cases);

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'streamside-logic-'));
process.on('exit', () => fs.rmSync(scratch, { recursive: true }));
const answers = answer({ files, cases, scratch }).trim().split('\n');

const failures = cases
  .map((each, index) => ({ ...each, given: answers[index] }))
  .filter(
    ({ given, expected }) => !isDeepStrictEqual(JSON.parse(given), expected),
  );
for (const { suite, name, expected, given } of failures) {
  console.error(
    `${suite}: ${name}\n  expected ${JSON.stringify(expected)}\n  got      ${given}`,
  );
}
console.log(
  `${language}: ${cases.length - failures.length} of ${cases.length} cases pass`,
);
process.exitCode = failures.length > 0 || cases.length === 0 ? 1 : 0;
