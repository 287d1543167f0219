export default {
  title: 'Account',
  sync: {
    synced: 'Synced',
    waiting_one: '{{count}} change is waiting',
    waiting_other: '{{count}} changes are waiting',
    offline: 'Waiting for a connection',
    keptHere:
      'What you do is saved here, and syncs when the server can be reached.',
    failed: 'Sync failed',
    refused_one: '{{count}} change could not sync',
    refused_other: '{{count}} changes could not sync',
    unreadable_one: 'Synced, but {{count}} item will not open',
    unreadable_other: 'Synced, but {{count}} items will not open',
  },
  confirm: {
    title: 'Confirm your e-mail',
    text: 'Then you can sign in with a code and reset your password.',
    action: 'Confirm',
    done: 'Your address is confirmed.',
  },
  password: {
    change: 'Change password',
    current: 'Current password',
    hint: 'At least 8 characters. Your other devices are signed out.',
    changed: 'Your password is changed.',
  },
  devices: {
    title: 'Devices',
    text: 'These are signed in to your account. If you do not know one, sign it out and change your password.',
    current: 'This device',
    unnamed: 'Unknown device',
    seen: 'Last used {{date}}',
    signOut: 'Sign out {{name}}',
    signedOut: 'That device is signed out.',
  },
  data: {
    title: 'Your data',
    summary: 'Export, restore or delete',
    export: {
      title: 'Export everything',
      text: 'One file with your habits, notes, verses, prayers, journal, photos and recordings. It is not encrypted, so keep it somewhere private.',
      action: 'Export',
      done_one: 'The file holds {{count}} item.',
      done_other: 'The file holds {{count}} items.',
    },
    restore: {
      title: 'Restore from a file',
      text: 'Adds what is in an export to this account, also one from another server. Nothing that you have now is removed.',
      action: 'Choose file',
      done_one: '{{count}} item restored.',
      done_other: '{{count}} items restored.',
    },
    vaultLocked:
      'Your prayers, journal, fasts, photos and recordings are locked on this device. Export and restore leave them out until you enter your recovery code.',
    unlock: 'Unlock',
    behind:
      'Sync did not finish, so the newest changes from your other devices may be missing.',
    locked_one:
      '{{count}} private item was left out, because this device has no recovery code. Unlock, then restore again.',
    locked_other:
      '{{count}} private items were left out, because this device has no recovery code. Unlock, then restore again.',
    missingFiles_one: '{{count}} photo or recording could not be included.',
    missingFiles_other: '{{count}} photos or recordings could not be included.',
    unreadable_one: '{{count}} item could not be read and was left out.',
    unreadable_other: '{{count}} items could not be read and were left out.',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    text: 'Everything goes from the server and this device, including prayers, journal, photos and recordings, locked or not. This cannot be undone.',
  },
  errors: {
    notAnExport:
      'This is not a Streamside export, or it is damaged. Choose the .zip file that Export made.',
    newerData:
      'This data comes from a newer version of Streamside. Update the app first.',
    mediaLocked:
      'Enter your recovery code to use photos and recordings on this device.',
    mediaMissing:
      'This file has not reached the server yet. Open Streamside on the device that made it.',
  },
};
