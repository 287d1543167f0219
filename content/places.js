import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const IS_CHECKOUT = !ROOT.split(path.sep).includes('node_modules');

/**
 * Where packs and their sources are kept. A checkout shares one set among the
 * server, tests and tools; an installed package writes only under DATA_DIR.
 */
export const placesFor = ({ DATA_DIR = 'data', CONTENT_MIRROR } = {}) => {
  const built = IS_CHECKOUT
    ? path.join(ROOT, 'build')
    : path.resolve(DATA_DIR, 'build');
  const usualMirror = path.resolve('../shared/content');
  return {
    core: path.join(built, 'packs'),
    library: path.join(built, 'library'),
    downloads: path.join(built, 'sources'),
    bundle: path.join(built, 'bundled/packs'),
    licensed: path.resolve(DATA_DIR, 'packs'),
    mirror:
      CONTENT_MIRROR ?? (fs.existsSync(usualMirror) ? usualMirror : undefined),
  };
};
