import fs from 'node:fs';
import path from 'node:path';
import { isOnPath, run, toolFolder } from './tools.js';

export const extension = '.swift';

const INSTALL =
  'DEBIAN_FRONTEND=noninteractive apt-get install -yqq --no-install-recommends swiftlang swiftlang-dev libc6-dev g++ tzdata';
const BUILD_AND_RUN = 'swiftc -swift-version 5 *.swift -o cases && ./cases';

// The mounts belong to a namespace of their own, so they end with the command.
const ENTER = `mount -t proc proc "$1/proc" && mount --bind "$2" "$1/mnt" &&
  chroot "$1" sh -c "cd /mnt && $3"`;

/** Debian has Swift from release 13, so a machine without it gets that in a chroot. */
const inDebian = (scratch, command) => {
  const root = toolFolder('swift');
  const enter = ['unshare', '--mount', 'sh', '-c', ENTER, 'sh', root, scratch];
  if (!fs.existsSync(path.join(root, 'usr/share/doc/swiftlang'))) {
    if (!isOnPath('debootstrap') || process.getuid() !== 0) {
      throw new Error('Install swiftc, or run as root with debootstrap.');
    }
    run(['debootstrap', '--variant=minbase', 'trixie', root]);
    run([...enter, INSTALL]);
  }
  return [...enter, command];
};

const mainFor = cases =>
  [
    'import Foundation',
    ...cases.map(
      ({ suite, input }) =>
        `print(${suite}(Data(###"${JSON.stringify(input)}"###.utf8)))`,
    ),
  ].join('\n');

export const answer = ({ files, cases, scratch }) => {
  for (const file of files) {
    fs.copyFileSync(file, path.join(scratch, path.basename(file)));
  }
  fs.writeFileSync(path.join(scratch, 'main.swift'), mainFor(cases));
  return run(
    isOnPath('swiftc')
      ? ['sh', '-c', BUILD_AND_RUN]
      : inDebian(scratch, BUILD_AND_RUN),
    { cwd: scratch },
  );
};
