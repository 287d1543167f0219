export default {
  title: 'Reminders',
  allow: 'Allow',
  openSettings: 'Settings',
  phone: {
    undetermined: 'Allow notifications to get your reminders on this device.',
    denied:
      'Notifications are off for Streamside, so no reminder will show. Your times are kept.',
  },
  browser: {
    granted:
      'In a browser, reminders show only while Streamside is open. The phone app reminds you when it is closed, too.',
    undetermined:
      'Allow notifications to get reminders here. A browser shows them only while Streamside is open.',
    denied:
      'This browser blocks notifications. Allow them in its site settings to get reminders while Streamside is open, or use the phone app.',
    unavailable:
      'This browser cannot show reminders. Your times are kept, and the phone app uses them.',
  },
};
