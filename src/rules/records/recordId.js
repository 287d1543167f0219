import { v4, v5 } from 'uuid';
import { COLLECTIONS } from '../collections/index.js';

// Part of the stored format: changing it would change every derived id.
const NAMESPACE = '6f1c0b52-7d0e-4a63-9b57-3c1e5a9d2f84';

export const derivedId = (...parts) => v5(parts.join('/'), NAMESPACE);

/** The id for a new record. Two devices derive the same one from a natural key. */
export const recordId = (collection, data) => {
  const { keyedBy } = COLLECTIONS[collection];
  return keyedBy
    ? derivedId(collection, ...keyedBy.map(field => data[field]))
    : v4();
};
