import { IS_CHECKOUT } from './places.js';

const COMMAND = IS_CHECKOUT ? 'npm run packs' : 'npx streamside packs';

/** One line on what is missing, why, and how to get it. */
export const describeFailures = failed => {
  const reasons = [...new Set(failed.map(({ reason }) => reason))];
  const groups = reasons.map(reason => {
    const ids = failed
      .filter(pack => pack.reason === reason)
      .map(({ id }) => id);
    return `${ids.join(', ')} (${reason})`;
  });
  return `Not built: ${groups.join('; ')}. To add them, go online or point CONTENT_MIRROR at a folder of the sources, and run "${COMMAND}".`;
};

export const printProgress = ({ waiting, failed, built }) => {
  if (built) {
    const left = waiting.length > 0 ? ` (${waiting.length} to go)` : '';
    console.error(`Built ${built.title}${left}`);
  }
  if (waiting.length === 0 && failed.length > 0) {
    console.error(describeFailures(failed));
  }
};
