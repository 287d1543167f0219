import { KOTLIN, OBJECTIVE_C, SWIFT, readSources } from './support/sources.js';
import { findKind, parseSource } from './support/syntaxTree.js';

// Modules, methods and events that JavaScript uses on one platform alone.
const ONLY_ON = {
  'StreamsideFocus.listApps': 'android',
  'StreamsideFocus.pickTargets': 'ios',
  StreamsideFold: 'android',
  'StreamsideVoice.isMicrophoneDenied': 'ios',
  'StreamsideSpeech.downloadLanguage': 'android',
  'StreamsideSpeech.requestPermission': 'ios',
  onFocusPermission: 'ios',
  onFold: 'android',
};

const DEVICE = readSources('src/device', '.js');

const CALLS = DEVICE.flatMap(source =>
  findKind(parseSource(source), 'call_expression'),
)
  .map(call => ({
    name: call.field('function').text(),
    count: call
      .field('arguments')
      .children()
      .filter(child => child.isNamed()).length,
  }))
  .filter(({ name }) => /^Streamside\w+\??\.\w+$/.test(name))
  .map(({ name, count }) => [...name.split(/\??\./), count]);

const callsOn = platform =>
  CALLS.filter(
    ([module, method]) =>
      (ONLY_ON[module] ?? ONLY_ON[`${module}.${method}`] ?? platform) ===
      platform,
  );

const eventsOn = platform =>
  DEVICE.flatMap(({ text }) => [...text.matchAll(/addListener\(\s*'(on\w+)'/g)])
    .map(([, event]) => event)
    .filter(event => (ONLY_ON[event] ?? platform) === platform);

const functionsNamed = (source, name) =>
  findKind(parseSource(source), 'function_declaration').filter(node =>
    node
      .children()
      .some(
        child => child.kind() === 'simple_identifier' && child.text() === name,
      ),
  );

const swiftSelector = (node, method) => {
  const labels = node
    .children()
    .filter(child => child.kind() === 'parameter')
    .map(parameter => parameter.text().match(/\w+/)[0]);
  const implied =
    labels[0] === '_' && `${[method, ...labels.slice(1)].join(':')}:`;
  return node.text().match(/^@objc\(([\w:]+)\)/)?.[1] ?? implied;
};

test.each(callsOn('android'))(
  'Kotlin has %s.%s with %i arguments and a promise',
  (module, method, count) => {
    const source = KOTLIN.find(
      ({ text }) =>
        text.includes(`"${module}"`) && text.includes('@ReactMethod'),
    );
    const declaration = functionsNamed(source, method).find(node =>
      node.text().includes('@ReactMethod'),
    );
    const part = kind =>
      declaration.children().find(child => child.kind() === kind);
    const parameters = findKind(part('function_value_parameters'), 'parameter');

    expect(parameters).toHaveLength(count + 1);
    expect(parameters.at(-1).text()).toMatch(/: Promise$/);
    // The interop layer rejects a method that returns a value.
    expect(part('function_body').text()).toMatch(/^{/);
    expect(
      KOTLIN.find(({ file }) => file.endsWith('StreamsidePackage.kt')).text,
    ).toContain(`${source.file.match(/(\w+)\.kt$/)[1]}(reactContext)`);
  },
);

test.each(callsOn('ios'))(
  'Swift has and exports %s.%s with %i arguments and a promise',
  (module, method, count) => {
    const bridge = OBJECTIVE_C.find(({ text }) =>
      new RegExp(`RCT_EXTERN_MODULE\\s*\\(\\s*${module},`).test(text),
    );
    const exported = bridge.text
      .split('RCT_EXTERN_METHOD')
      .find(text => new RegExp(`^\\s*\\(\\s*${method}\\s*:`).test(text));
    const labels = [...exported.matchAll(/(\w+)\s*:\s*\(/g)].map(
      ([, label]) => `${label}:`,
    );
    const source = SWIFT.find(({ text }) => text.includes(`@objc(${module})`));

    expect(labels).toHaveLength(count + 2);
    expect(
      functionsNamed(source, method)
        .filter(node => node.text().startsWith('@objc'))
        .map(node => swiftSelector(node, method)),
    ).toContain(labels.join(''));
  },
);

test.each(eventsOn('android'))('Kotlin emits %s', event => {
  expect(KOTLIN.map(({ text }) => text).join()).toContain(
    `emitDeviceEvent("${event}",`,
  );
});

test.each(eventsOn('ios'))('Swift declares and sends %s', event => {
  const emitter = SWIFT.find(({ text }) =>
    new RegExp(`func supportedEvents.*"${event}"`).test(text),
  );
  expect(emitter?.text).toMatch(
    new RegExp(`(sendEvent\\(withName: |emit\\()"${event}",`),
  );
});
