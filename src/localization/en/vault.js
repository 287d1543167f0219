export default {
  recoveryCode: 'Recovery code',
  encrypted: 'End-to-end encrypted',
  setUpTitle: 'Keep these words private',
  setUpText:
    'Your prayers, journal, fasts, photos and recordings are encrypted on this device, with a key that only you hold. The server cannot read them.',
  setUp: 'Create my key',
  browserNotice:
    'In a browser, encryption protects you if the database leaks, but not from a server that alters this page. The phone app protects against both.',
  codeTitle: 'Save your recovery code',
  codeText:
    'Write it down or keep it in a password manager. You need it on each new device.',
  warning:
    'If you lose this code and your devices, nobody can recover your prayers or journal. Resetting your password will not bring them back.',
  copyCode: 'Copy code',
  noted: 'I have saved it',
  beforeSignOut:
    'Keep this recovery code. You need it to open your prayers and journal again.',
  unlockTitle: 'Unlock on this device',
  unlockText:
    'Type or paste your recovery code. A device that is already unlocked shows it in Settings.',
  unlock: 'Unlock',
  lost: 'I have lost my code',
  startOverTitle: 'Start over with a new key?',
  startOverText:
    'What you wrote stays locked unless you find the old code. You leave all groups, the groups you own are closed, and your other devices are signed out.',
  startOver: 'Start over',
  earlierTitle: 'Found an earlier code?',
  earlierText:
    'Enter it to open, on this device, what you wrote before you started over.',
  unreadable_one:
    '{{count}} item on the server cannot be opened. It was altered, or needs an earlier recovery code. Nothing on this device was replaced.',
  unreadable_other:
    '{{count}} items on the server cannot be opened. They were altered, or need an earlier recovery code. Nothing on this device was replaced.',
  errors: {
    codeLength:
      'A recovery code has 52 letters and digits. This one has {{typed}}.',
    wrongCode:
      'That is not this account’s recovery code. Check each group of four.',
    earlierCode:
      'That code is from before you started over. Enter your newest code too.',
    locked: 'Open the Pray tab to set up or unlock encryption first.',
    unreadable:
      'This cannot be opened. It was altered, or was encrypted with another key.',
  },
};
