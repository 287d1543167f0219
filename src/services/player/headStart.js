const HEAD_START_MS = 200;

/**
 * Drawing the player takes the processor just when the sound needs it. So while
 * `run` starts a queue, word of its loading is kept from `hear` for a moment.
 */
export const createHeadStart = hear => {
  let held = null;
  let release = null;

  const report = state => {
    held = release && state.status === 'loading' ? state : null;
    if (!held) {
      release?.();
      hear(state);
    }
  };

  const run = async begin => {
    let timer;
    const released = new Promise(resolve => (release = resolve));
    const mine = release;
    try {
      await begin();
      timer = setTimeout(mine, HEAD_START_MS);
      await released;
    } finally {
      clearTimeout(timer);
      release = null;
      if (held) {
        report(held);
      }
    }
  };

  return { report, run };
};
