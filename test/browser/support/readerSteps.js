import { choose, press } from './steps.js';

export const openChapter = async (page, book, chapter) => {
  await press(page, /^Passage:/);
  await press(page, book);
  await press(page, `Chapter ${chapter}`);
};

export const switchTranslation = async (page, name) => {
  await press(page, /^Translation:/);
  await choose(page, name);
};

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
