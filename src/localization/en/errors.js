export default {
  title: 'That did not work',
  unknown: 'Something went wrong. What you saved is safe.',
  cannotStart: 'Streamside cannot start',
  otherTab:
    'Streamside is open in another tab. Use that one, or close it and try again.',
  needsHttps:
    'A browser can keep your data safe only at an https:// address. Ask whoever runs this server for one.',
  couldNotSave:
    'This could not be saved. Free some space on this device and try again.',
  signedOut: 'Sign in again to save this.',
  required: 'Write something here first.',
  textTooLong: 'A text can hold 100,000 characters. Shorten or split this one.',
  titleTooLong: 'Use at most 200 characters.',
  packMissing: 'This text is not on this device yet. Connect to download it.',
  noSuchVerse: 'This translation has no such verse.',
  noSuchPassage: 'The Bible has no such passage.',
  fileTooLarge: 'This is larger than the limit of {{megabytes}} MB.',
  fileUnreadable: 'The file could not be opened.',
  notText:
    'This is not a plain text file. Save it as text or CSV, or copy its words and paste them here.',
  encoding:
    'Some letters cannot be read in this file’s encoding. Save it as UTF-8, or paste its words here.',
  brokenQuotes:
    'A quotation mark in row {{row}} is unclosed or out of place. Mend it and try again.',
};
