import { createStandInBlocker } from './device/blocker.js';

const CALLS = [
  'getPermission',
  'requestPermission',
  'listApps',
  'pickTargets',
  'setTimetable',
];

/**
 * Gives a Playwright page a phone's blocker, by answering its request for the
 * blocker's script. The stand-in stays in this process, so it outlives the page.
 */
export const attachBlocker = async (page, options) => {
  const blocker = createStandInBlocker(options);
  await page.exposeFunction('callBlocker', (name, argument) =>
    blocker[name](argument),
  );
  await page.route('**/assets/blocker.web-*.js', route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: [
        `export const system = '${blocker.system}';`,
        'export const onPermissionChange = () => () => {};',
        ...CALLS.map(
          name =>
            `export const ${name} = value => callBlocker('${name}', value);`,
        ),
      ].join('\n'),
    }),
  );
  await page.reload();
  return blocker;
};
