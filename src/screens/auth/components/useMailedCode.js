import { useState } from 'react';

/**
 * Holds the `fields` for which `request` had a code mailed. They can include a
 * password, so they stay in memory and never go into a route's address.
 */
export const useMailedCode = request => {
  const [fields, setFields] = useState(null);

  return {
    fields,
    send: async values => (await request(values)).codeSent && setFields(values),
    cancel: () => setFields(null),
  };
};
