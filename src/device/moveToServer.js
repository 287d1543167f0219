export const moveToServer = (serverUrl, session) =>
  session.changeServer(serverUrl);
