// A page may talk only to the server that served it, so the browser goes there.
export const moveToServer = async serverUrl =>
  window.location.assign(`${serverUrl}/sign-in`);
