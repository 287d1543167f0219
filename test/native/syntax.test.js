import { KOTLIN, SWIFT } from './support/sources.js';
import { parseSource } from './support/syntaxTree.js';

// A missing bracket often gives an empty leaf and no ERROR node.
const faultyLines = node =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node.range().start.line + 1]
    : node.children().flatMap(faultyLines);

test.each([...SWIFT, ...KOTLIN].map(source => [source.file, source]))(
  '%s parses',
  (_, source) => {
    expect(faultyLines(parseSource(source))).toEqual([]);
  },
);

test.each([
  ['a.swift', 'func a() { b(1 }'],
  ['a.kt', 'fun a() { b(1 }'],
])('a missing bracket in %s is found', (file, text) => {
  expect(faultyLines(parseSource({ file, text }))).toContain(1);
});
