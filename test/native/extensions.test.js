import fs from 'node:fs';
import plist from 'plist';
import { FIXED_COLORS } from '../../src/constants/tokens.js';
import { MANIFEST } from './support/sources.js';
import { APP_TARGET, TARGETS } from './support/xcodeProject.js';

const GROUPS = 'com.apple.security.application-groups';
const FAMILY_CONTROLS = 'com.apple.developer.family-controls';

const read = file => fs.readFileSync(file, 'utf8');
const readPlist = file => plist.parse(read(`ios/${file}`));
const readResource = file => read(`android/app/src/main/res/${file}.xml`);
const namesIn = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, name]) => name);

const appGroups = namesIn(read('ios/Shared/AppGroup.swift'), /"(group\..+)"/g);

describe.each([
  ['FocusMonitor', 'com.apple.deviceactivity.monitor-extension', true],
  [
    'FocusShield',
    'com.apple.ManagedSettingsUI.shield-configuration-service',
    true,
  ],
  ['VerseWidget', 'com.apple.widgetkit-extension', undefined],
])('the iOS extension %s', (name, point, hasScreenTime) => {
  const target = TARGETS.find(each => each.name === name);
  const code = target.sources.map(read).join('\n');
  const info = readPlist(target.settings[0].INFOPLIST_FILE);

  test('is built with the app, under its id and version', () => {
    expect(APP_TARGET.dependsOn).toContain(name);
    expect(APP_TARGET.embeds).toContain(`ios/${name}.appex`);
    expect(target.settings).toMatchObject(
      APP_TARGET.settings.map(app => ({
        PRODUCT_BUNDLE_IDENTIFIER: `${app.PRODUCT_BUNDLE_IDENTIFIER}.${name}`,
        MARKETING_VERSION: app.MARKETING_VERSION,
        CURRENT_PROJECT_VERSION: app.CURRENT_PROJECT_VERSION,
        IPHONEOS_DEPLOYMENT_TARGET: app.IPHONEOS_DEPLOYMENT_TARGET,
      })),
    );
  });

  test('has its entitlements', () => {
    for (const { CODE_SIGN_ENTITLEMENTS } of target.settings) {
      expect(readPlist(CODE_SIGN_ENTITLEMENTS)).toEqual({
        [GROUPS]: appGroups,
        [FAMILY_CONTROLS]: hasScreenTime,
      });
    }
  });

  test('has the entry point that its Info.plist names', () => {
    const principal = info.NSExtension.NSExtensionPrincipalClass;
    expect(info.NSExtension.NSExtensionPointIdentifier).toBe(point);
    expect(code).toContain(
      principal ? `class ${principal.split('.')[1]}:` : '@main',
    );
  });

  test('bundles the fonts that it draws with', () => {
    const used = new Set(namesIn(code, /\.custom\("([\w-]+)"/g));
    const fonts = /([\w-]+)\.ttf/g;
    expect(new Set(namesIn(target.resources.join(), fonts))).toEqual(used);
    expect(new Set(namesIn(String(info.UIAppFonts), fonts))).toEqual(used);
  });
});

test.each(TARGETS)('$name compiles each shared type that it uses', target => {
  const code = target.sources.map(read).join('\n');
  const needed = fs
    .readdirSync('ios/Shared')
    .map(file => `ios/Shared/${file}`)
    .filter(file =>
      namesIn(
        read(file),
        /^(?:enum|struct|extension[^]*?static \w+) (\w+)/gm,
      ).some(name => new RegExp(`\\b${name}[.(),]`).test(code)),
    );
  expect(needed).not.toEqual([]);
  expect(target.sources).toEqual(expect.arrayContaining(needed));
});

test('a build setting adds CarPlay to the app’s entitlements', () => {
  for (const settings of APP_TARGET.settings) {
    const entitlementsFor = choice =>
      readPlist(
        settings.CODE_SIGN_ENTITLEMENTS.replace('$(APP_ENTITLEMENTS)', choice),
      );
    const usual = entitlementsFor(settings.APP_ENTITLEMENTS);
    expect(usual).toEqual({ [GROUPS]: appGroups, [FAMILY_CONTROLS]: true });
    expect(entitlementsFor('StreamsideCarPlay')).toEqual({
      ...usual,
      'com.apple.developer.carplay-audio': true,
    });
  }
});

describe('Android', () => {
  const element = (tag, name) =>
    MANIFEST.match(
      new RegExp(`<${tag}\\s+android:name="${name}"[^]*?</${tag}>`),
    )[0];

  test('only the system can bind the blocking service', () => {
    const service = element('service', '.focus.FocusService');
    expect(service).toContain('android.permission.BIND_ACCESSIBILITY_SERVICE');
    expect(service).toContain('accessibilityservice.AccessibilityService');
    expect(service).toContain('@xml/focus_service');
  });

  test('the service can read an address bar, and claims no more', () => {
    const config = readResource('xml/focus_service');
    expect(config).toContain('canRetrieveWindowContent="true"');
    expect(config).toContain('flagReportViewIds');
    expect(config).not.toContain('isAccessibilityTool');
    expect(MANIFEST).not.toContain('QUERY_ALL_PACKAGES');
  });

  test.each([
    'category.LAUNCHER',
    'category.HOME',
    'action.DIAL',
    'settings.SETTINGS',
  ])('the app can see which apps answer %s', name => {
    expect(MANIFEST.match(/<queries>[^]*?<\/queries>/g).join()).toContain(name);
  });

  test('the widget hears of a new time or zone', () => {
    expect(element('receiver', '.widget.VerseWidget')).toMatch(
      /APPWIDGET_UPDATE[^]*TIME_SET[^]*TIMEZONE_CHANGED[^]*verse_widget_info/,
    );
  });

  test('reminders may be shown', () => {
    expect(MANIFEST).toContain('android.permission.POST_NOTIFICATIONS');
    const [icon] = namesIn(
      read('src/device/notifications.js'),
      /smallIcon: '(\w+)'/g,
    );
    expect(readResource(`drawable/${icon}`)).toContain('<vector');
  });

  test.each(['es', 'sv'])('the system’s labels exist in %s', language => {
    const namesFor = folder =>
      namesIn(readResource(`${folder}/focus_and_widget`), /name="(\w+)"/g);
    expect(namesFor(`values-${language}`)).toEqual(namesFor('values'));
  });
});

test.each(['grove', 'groveDeep', 'groveMist'])(
  'the shields and widgets use the app’s %s',
  name => {
    const hex = FIXED_COLORS[name].slice(1);
    expect(read('ios/Shared/GroveColors.swift')).toContain(`0x${hex}`);
    expect(readResource('values/grove')).toContain(`#${hex}`);
  },
);
