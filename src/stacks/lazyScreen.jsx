import { useEffect, useState } from 'react';

const loaders = [];

/**
 * A stack entry whose code loads when first needed. `path` is its address in the
 * browser and in links. Suspense is not used: it holds content back for 300 ms.
 */
export const lazyScreen = (path, importScreen, options) => {
  let Loaded = null;
  const load = async () => {
    Loaded = (await importScreen()).default;
  };
  loaders.push(load);

  const LazyScreen = props => {
    const [{ error }, setOutcome] = useState({});
    const isLoaded = Boolean(Loaded);
    useEffect(() => {
      if (!isLoaded) {
        load().then(
          () => setOutcome({}),
          failure => setOutcome({ error: failure }),
        );
      }
    }, [isLoaded]);
    if (error) {
      throw error;
    }
    return Loaded && <Loaded {...props} />;
  };

  return { screen: LazyScreen, options, linking: { path } };
};

/** Loads every screen's code, a piece at a time, so that later taps are instant. */
export const preloadScreens = async () => {
  for (const load of loaders) {
    await new Promise(resolve => setTimeout(resolve));
    // A screen that fails to load says so when it is opened.
    await load().catch(() => {});
  }
};
