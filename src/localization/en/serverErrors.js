export default {
  unreachable:
    'The server cannot be reached. Check your connection and try again.',
  badReply: 'That address did not answer like a Streamside server.',
  serverFault: 'The server had a problem. Try again in a moment.',
  refused: 'The server refused this.',
  invalid: 'The server could not use what was sent.',
  notFound: 'The server no longer has this.',
  tooLarge: 'This is too large to send.',
  tooManyTries: 'Too many tries. Wait a few minutes and try again.',
  wrongCredentials: 'The e-mail address or password is wrong.',
  emailTaken: 'This address already has an account. Sign in instead.',
  signInEnded: 'Sign in again to continue.',
  notMember: 'You are no longer in this group.',
  groupChanged: 'The group has just changed. Try again.',
  groupFull:
    'This group is full. A group holds 200 people, and a friend’s link is for one.',
  groupInviteEnded:
    'This link has expired or was cancelled. Ask the sender for a new one.',
  wrongCode:
    'The code is wrong or has expired. Check it, or ask for a new one.',
  wrongPassword: 'That is not your current password.',
  noMail:
    'This server sends no e-mail. Ask whoever runs it to give you a new password.',
  mailFailed:
    'The server could not send the e-mail. Try again, or tell whoever runs it.',
  signUpClosed:
    'This server is not taking new accounts. Ask whoever runs it, or sign in if you have one.',
  accountFull:
    'Your account’s space on the server is full. What you wrote is kept on this device. Ask whoever runs the server for more room, then try again.',
  quotaFull:
    'Your space for photos and recordings is full. Delete some and try again.',
  unreadable:
    'The copy on the server needs an earlier recovery code or a newer version of the app.',
  planLinkClosed:
    'This link has been revoked or is mistyped. Ask the sender for a new one.',
  planNotShared:
    'This plan is no longer shared with you. Your own progress is kept.',
  planFull: 'This plan already has 200 readers.',
};
