import { openStorage } from './storage';

const open = () => openStorage('secrets');

export const get = async name => (await open()).read(name);

export const set = async (name, text) => (await open()).write([[name, text]]);

export const remove = name => set(name, null);
