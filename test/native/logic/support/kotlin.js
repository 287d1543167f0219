import fs from 'node:fs';
import path from 'node:path';
import { isOnPath, run, toolFolder } from './tools.js';

export const extension = '.kt';

// The version in android/build.gradle.
const VERSION = ['-language-version', '2.1', '-api-version', '2.1'];

/** What to put before a command so that it finds kotlinc and java. */
const findCompiler = () => {
  if (isOnPath('kotlinc')) {
    return [];
  }
  if (!isOnPath('micromamba')) {
    throw new Error('Install kotlinc, or micromamba to fetch it.');
  }
  const folder = toolFolder('kotlin');
  if (!fs.existsSync(path.join(folder, 'bin/kotlinc'))) {
    run([
      'micromamba',
      'create',
      '-yqp',
      folder,
      '-c',
      'conda-forge',
      'kotlin',
    ]);
  }
  return ['micromamba', 'run', '-p', folder];
};

// Kotlin's standard library reads no JSON, so each input is written out as source.
const toSource = value => {
  if (Array.isArray(value)) {
    return `list(${value.map(toSource).join(', ')})`;
  }
  if (value && typeof value === 'object') {
    return `map(${Object.entries(value).flat().map(toSource).join(', ')})`;
  }
  return JSON.stringify(value ?? null).replaceAll('$', '\\$');
};

const mainFor = cases => `
private fun list(vararg items: Any?): List<Any?> = items.toList()
private fun map(vararg items: Any?): Map<String, Any?> =
    items.toList().chunked(2).associate { it[0] as String to it[1] }
${cases.map(({ suite, input }, index) => `private fun case${index}(): String = ${suite}(${toSource(input)})`).join('\n')}
fun main() {
${cases.map((_, index) => `println(case${index}())`).join('\n')}
}`;

export const answer = ({ files, cases, scratch }) => {
  const prefix = findCompiler();
  const main = path.join(scratch, 'Main.kt');
  const jar = path.join(scratch, 'cases.jar');
  fs.writeFileSync(main, mainFor(cases));
  // One short compilation is quickest without the JVM's optimising compiler.
  const kotlinc = ['kotlinc', '-J-XX:TieredStopAtLevel=1', ...VERSION];
  run([...prefix, ...kotlinc, ...files, main, '-include-runtime', '-d', jar]);
  return run([...prefix, 'java', '-Dstdout.encoding=UTF-8', '-jar', jar]);
};
