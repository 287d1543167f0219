const USUAL_SIZE = 16;

// "medium" is the font size that the user chose in the browser's settings.
document.body.style.fontSize = 'medium';

/** What text sizes are multiplied by, since a browser leaves pixel sizes as they are. */
export const PAGE_TEXT_SCALE =
  parseFloat(getComputedStyle(document.body).fontSize) / USUAL_SIZE;
