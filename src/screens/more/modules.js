// The tiles of More, in order: {route, icon, titleKey}.
export const MODULES = [];
