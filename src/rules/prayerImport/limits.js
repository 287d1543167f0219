import { LIMITS } from '../../constants/limits.js';
import { Refusal } from '../Refusal.js';

export const refuseMany = count => {
  if (count > LIMITS.importItems) {
    throw new Refusal('prayerImport.errors.tooMany');
  }
};

export const refuseLongNotes = (title, notes) => {
  if (notes.length > LIMITS.textCharacters) {
    throw new Refusal('prayerImport.errors.longNotes', { title });
  }
};
