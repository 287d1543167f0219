import axios from 'axios';

// One browser build serves every host, so the DSN is the server's setting.
export const findSentryDsn = async () =>
  (await axios.get('/config')).data.sentryDsn;
