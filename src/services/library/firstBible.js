import { BIBLE_OF_LANGUAGE } from '../../rules/bible/translations.js';

const WHILE_BUILDING_MS = 5000;

/**
 * Fetches a Bible in the app's language, once: one that the user then cancels or
 * removes stays away. Gives the function that stops it.
 */
export const followLanguage = ({
  device,
  deviceStorage,
  i18n,
  library,
  session,
}) => {
  let timer;

  const fetchBible = async () => {
    const id = BIBLE_OF_LANGUAGE[i18n.language];
    const key = `offered/${id}`;
    if (!id || !session.getState().account || (await deviceStorage.get(key))) {
      return;
    }
    const { packs, building } = await library.readCatalog();
    if (packs.some(pack => pack.id === id)) {
      await library.download(id);
      await deviceStorage.set(key, true);
    } else if (building.some(pack => pack.id === id)) {
      clearTimeout(timer);
      timer = setTimeout(attempt, WHILE_BUILDING_MS);
    }
  };

  // A failure waits for the next time that the app wakes or comes online.
  const attempt = () => fetchBible().catch(() => {});

  attempt();
  i18n.on('languageChanged', attempt);
  const stops = [session.subscribe(attempt), device.onWake(attempt)];
  return () => {
    clearTimeout(timer);
    i18n.off('languageChanged', attempt);
    stops.forEach(stop => stop());
  };
};
