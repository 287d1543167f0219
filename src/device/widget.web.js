// A browser has no home-screen widgets.
export const widget = null;
