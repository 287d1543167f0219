export const root = {};
