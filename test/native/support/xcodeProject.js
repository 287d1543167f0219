import path from 'node:path';
import xcode from 'xcode';

const project = xcode
  .project('ios/Streamside.xcodeproj/project.pbxproj')
  .parseSync();
const objects = Object.assign(
  {},
  ...Object.values(project.hash.project.objects),
);

const unquote = value => String(value ?? '').replace(/^"|"$/g, '');
const follow = references => references.map(({ value }) => objects[value]);

const pathsUnder = (id, folder) => {
  const here = path.join(folder, unquote(objects[id].path));
  return (
    objects[id].children?.flatMap(({ value }) => pathsUnder(value, here)) ?? [
      [id, here],
    ]
  );
};

const { firstProject } = project.getFirstProject();
const paths = new Map(pathsUnder(firstProject.mainGroup, 'ios'));

const filesOf = (target, phase) =>
  follow(target.buildPhases)
    .filter(({ isa }) => isa === `PBX${phase}BuildPhase`)
    .flatMap(({ files }) =>
      follow(files).map(({ fileRef }) => paths.get(fileRef)),
    );

/** Each target with its files, and its build settings for Debug and for Release. */
export const TARGETS = follow(firstProject.targets).map(target => ({
  name: unquote(target.name),
  sources: filesOf(target, 'Sources'),
  resources: filesOf(target, 'Resources'),
  embeds: filesOf(target, 'CopyFiles'),
  dependsOn: follow(target.dependencies).map(dependency =>
    unquote(objects[dependency.target].name),
  ),
  settings: follow(
    objects[target.buildConfigurationList].buildConfigurations,
  ).map(({ buildSettings }) =>
    Object.fromEntries(
      Object.entries(buildSettings).map(([name, value]) => [
        name,
        unquote(value),
      ]),
    ),
  ),
}));

export const APP_TARGET = TARGETS.find(({ name }) => name === 'Streamside');
