import { Refusal } from '../../../rules/Refusal.js';
import { refExists } from '../../../rules/bible/references.js';

/** The passage that a route names. A link may name one that does not exist. */
export const requirePassage = ({ params: { passage } }) => {
  if (!refExists(passage)) {
    throw new Refusal('errors.noSuchPassage');
  }
  return passage;
};
