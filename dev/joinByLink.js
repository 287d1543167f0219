import { parseInviteLink } from '../src/rules/inviteLinks.js';
import { setUpVault } from './setUpVault.js';

/** Has an account accept a prayer group's invite link. */
export const joinByLink = async (account, link) => {
  await setUpVault(account);
  return account.groups.join(parseInviteLink(link).secret);
};
