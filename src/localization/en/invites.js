export default {
  qr: 'QR code of the invite link',
  title: 'Invitation',
  openInApp: 'Open in app',
  openInBrowser: 'Open in browser',
  createAccount: 'Create an account to join',
  failed: 'This invitation cannot be opened',
  missingTitle: 'This link is incomplete',
  missingText: 'Open the whole link again, or ask the sender for a new one.',
  otherServer:
    'This invitation is on another server than your account. Open it in a browser to join there.',
  newServer:
    'This invitation is on another server, which will get the e-mail address and password that you enter. Go on only if you trust it.',
};
