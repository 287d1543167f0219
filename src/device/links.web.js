const { history, location } = window;

// A fragment may hold a secret, so it leaves the address as this module loads,
// before crash reporting starts. The history entry holds it until the app runs,
// in case the page is reloaded first.
const takeLink = () => {
  const link = location.hash ? location.href : history.state?.link;
  if (location.hash) {
    history.replaceState({ link }, '', location.pathname + location.search);
  }
  return link ?? location.href;
};

let launchLink = takeLink();

export const watchLinks = listener => {
  if (launchLink) {
    listener(launchLink);
    launchLink = null;
  }
  const onFragment = ({ newURL }) => {
    takeLink();
    listener(newURL);
  };
  window.addEventListener('hashchange', onFragment);
  return () => window.removeEventListener('hashchange', onFragment);
};

export const isBrowser = true;

export const openLink = async url => location.assign(url);
