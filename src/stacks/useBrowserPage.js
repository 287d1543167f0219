// A phone has no page to keep up.
export const useBrowserPage = () => undefined;
