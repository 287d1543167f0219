import { nameColumns, readRows } from './columns.js';
import { refuseMany } from './limits.js';

const FIELD = /^([^:]{1,40}):(?:\s+(.*))?$/;
const MOST_FIELDS = 20;

/** Reads filled-in forms, "Name: …" and "Request: …" again and again; else gives null. */
export const readFields = text => {
  const names = new Set();
  const forms = [];
  let field;
  for (const line of text
    .split('\n')
    .map(each => each.trim())
    .filter(Boolean)) {
    const [, label, value = ''] = FIELD.exec(line) ?? [];
    const name = label?.toLowerCase();
    // Only the first form names fields. Later, "Update: …" is part of an answer.
    if (
      name &&
      (names.has(name) || (forms.length < 2 && names.size < MOST_FIELDS))
    ) {
      const [first] = names.add(name);
      if (name === first) {
        refuseMany(forms.push(new Map()));
      }
      field = name;
      forms.at(-1).set(field, `${forms.at(-1).get(field) ?? ''}\n${value}`);
    } else if (field) {
      forms.at(-1).set(field, `${forms.at(-1).get(field)}\n${line}`);
    } else {
      return null;
    }
  }

  const columns = nameColumns([...names]);
  return forms.length > 1 && columns?.filter(({ role }) => role).length > 1
    ? readRows(
        forms.map(form => [...names].map(name => form.get(name) ?? '')),
        columns,
      )
    : null;
};
