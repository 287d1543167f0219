import axios from 'axios';
import pLimit from 'p-limit';
import picomatch from 'picomatch';

const GITHUB = {
  api: 'https://api.github.com',
  files: 'https://raw.githubusercontent.com',
  // How long a host may stay silent. A slow transfer that keeps moving is fine.
  patienceMs: 5000,
};
const AT_ONCE = 8;

/** Upstream gave no answer at all, so other sources are not worth trying. */
export class Unreachable extends Error {}

const get = async (url, options) => {
  try {
    return (await axios.get(url, options)).data;
  } catch ({ response }) {
    const { host } = new URL(url);
    throw response
      ? new Error(`${host} answered ${response.status}`)
      : new Unreachable(`${host} cannot be reached`);
  }
};

/** Downloads a source's files one by one: some repositories are far larger than what is used. */
export const downloadSource = async (
  { repo, commit, paths, exclude = [] },
  { api, files, patienceMs: timeout } = GITHUB,
) => {
  const listMatches = async pattern => {
    const { isGlob, base } = picomatch.scan(pattern);
    if (!isGlob) {
      return [pattern];
    }
    const folder = base ? `${commit}:${encodeURIComponent(base)}` : commit;
    const { tree } = await get(
      `${api}/repos/${repo}/git/trees/${folder}?recursive=1`,
      { timeout },
    );
    const isWanted = picomatch(pattern, {
      ignore: exclude.map(name => `**/${name}`),
    });
    return tree
      .filter(({ type }) => type === 'blob')
      .map(({ path }) => (base ? `${base}/${path}` : path))
      .filter(file => isWanted(file));
  };

  const download = async file => {
    const address = file.split('/').map(encodeURIComponent).join('/');
    const bytes = await get(`${files}/${repo}/${commit}/${address}`, {
      responseType: 'arraybuffer',
      timeout,
    });
    return [file, bytes];
  };

  const wanted = (await Promise.all(paths.map(listMatches))).flat();
  const limit = pLimit(AT_ONCE);
  try {
    return new Map(await limit.map(wanted, download));
  } finally {
    limit.clearQueue();
  }
};
