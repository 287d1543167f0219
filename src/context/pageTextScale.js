// A phone enlarges text by itself, so the app adds nothing.
export const PAGE_TEXT_SCALE = 1;
