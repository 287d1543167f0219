import * as table from './table.js';

// A collection's definition:
//   kind      plain (synced), sealed (synced as ciphertext) or local (this device)
//   schema    zod; loose, so that fields from a newer app survive
//   keyedBy   fields of the natural key from which the id derives; [] for a
//             collection of one record. Without it, ids are random
//   datedBy   a day field; the collection is then stored and loaded by month
//   redated   true where a record's `datedBy` field can be edited
//   defaults  a new record's values, and the base of a merge that has none
//   prose     text fields in which a conflict keeps both sides' lines
//   together  groups of fields that merge as one
//   media     fields that hold a media key or a list of them; their files are
//             uploaded, exported and deleted along with the record
//   unexported  true for keys and caches, which mean nothing in another account
export const COLLECTIONS = { ...table };

export const SYNCED_COLLECTIONS = Object.keys(COLLECTIONS).filter(
  name => COLLECTIONS[name].kind !== 'local',
);
