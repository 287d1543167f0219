/** A failure that the user can understand. `key` and `values` name its message. */
export class Refusal extends Error {
  constructor(key, values, options) {
    super(key, options);
    this.key = key;
    this.values = values;
  }
}

export const describeError = (error, t) =>
  t([error?.key ?? 'errors.unknown', 'errors.unknown'], error?.values);
