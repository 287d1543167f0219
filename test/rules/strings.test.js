import fs from 'node:fs';
import * as en from '../../src/localization/en/index.js';
import * as es from '../../src/localization/es/index.js';
import * as sv from '../../src/localization/sv/index.js';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );

const placeholders = strings =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [
      key,
      (text.match(/{{\w+/g) ?? []).sort().join(),
    ]),
  );

test.each([
  ['Spanish', es],
  ['Swedish', sv],
])('%s has every English string, with the same placeholders', (_, strings) => {
  expect(placeholders(strings)).toEqual(placeholders(en));
});

test('every key that the source names has a string', () => {
  const known = new Set(
    flatten(en).map(([key]) => key.replace(/(_(zero|one|other)|\.\d+)$/, '')),
  );
  const named = fs
    .readdirSync('src', { recursive: true })
    .filter(file => /\.jsx?$/.test(file))
    .flatMap(file => [
      ...fs
        .readFileSync(`src/${file}`, 'utf8')
        .matchAll(/['"]((\w+)\.[\w.]+)['"]/g),
    ])
    .filter(([, key, area]) => area in en && !/\.(json|png)$/.test(key))
    .map(([, key]) => key);
  expect(named.filter(key => !known.has(key))).toEqual([]);
});
