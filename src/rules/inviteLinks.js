// An invite is {serverUrl, kind, code?, secret?}, where `kind` is plan or group.
//   in a browser   https://server/join/plan/CODE
//   in the app     streamside://join/plan/CODE?server=https%3A%2F%2Fserver
// A secret travels in the fragment, which no server is sent.

export const APP_SCHEME = 'streamside://';

const LINK =
  /^(?:streamside:\/|(https?:\/\/[^?#]+?))\/join\/(plan|group)(?:\/([\w-]+))?\/?(\?[^#]*)?(?:#(.+))?$/;
const SERVER_URL = /^https?:\/\/[\w.:[\]-]+(?:\/[\w.~-]+)*$/;

const pathOf = ({ kind, code }) =>
  ['join', kind, code].filter(Boolean).join('/');

const fragmentOf = ({ secret }) => (secret ? `#${secret}` : '');

export const inviteLink = invite =>
  `${invite.serverUrl}/${pathOf(invite)}${fragmentOf(invite)}`;

export const inviteAppLink = invite =>
  `${APP_SCHEME}${pathOf(invite)}?server=${encodeURIComponent(invite.serverUrl)}${fragmentOf(invite)}`;

const serverIn = query => {
  try {
    return decodeURIComponent(/[?&]server=([^&]+)/.exec(query)?.[1] ?? '');
  } catch {
    return '';
  }
};

/** The invite in either kind of link, or null for any other address. */
export const parseInviteLink = url => {
  const [, origin, kind, code, query, secret] = LINK.exec(url.trim()) ?? [];
  const serverUrl = origin ?? serverIn(query);
  return (code || secret) && SERVER_URL.test(serverUrl)
    ? { serverUrl, kind, code, secret }
    : null;
};
