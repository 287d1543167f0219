export default {
  title: 'Settings',
  preferences: 'Preferences',
  language: 'Language',
  theme: 'Theme',
  likeDevice: 'Same as device',
  light: 'Light',
  dark: 'Dark',
  weekStart: 'Week starts on',
  habits: 'Habits and reminders',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText:
    'Your data is cleared from this device. What has synced stays in your account.',
  unsaved_one: '{{count}} draft that you have not saved would be lost.',
  unsaved_other: '{{count}} drafts that you have not saved would be lost.',
  unsent_one: '{{count}} change has not reached the server and would be lost.',
  unsent_other:
    '{{count}} changes have not reached the server and would be lost.',
};
