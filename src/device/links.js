import { Linking } from 'react-native';

// The system goes on reporting the launch link for as long as the app runs.
let launchLink = null;

/** Calls back once with the link that launched the app, and with each later one. */
export const watchLinks = listener => {
  Linking.getInitialURL().then(url => {
    if (url && url !== launchLink) {
      launchLink = url;
      listener(url);
    }
  });
  const watch = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => watch.remove();
};

export const isBrowser = false;

export const openLink = url => Linking.openURL(url);
