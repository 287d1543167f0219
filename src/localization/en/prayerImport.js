export default {
  title: 'Import prayers',
  offer: 'Import a list',
  question: 'Bring your <key>prayer list</key>',
  text: 'Paste a list, or choose a text file, a CSV, or an export from PrayerMate or Google Keep. It is read on this device and never uploaded.',
  list: 'Your list',
  example: 'Family:\nMom - peace before surgery\nDaniel - a new job',
  chooseFile: 'Choose a file',
  preview: 'Preview',
  check: 'Choose <key>where each goes</key>',
  checkText_one: '{{count}} item was found. Tap it to change where it goes.',
  checkText_other:
    '{{count}} items were found. Tap one to change where it goes.',
  unusedColumns: 'These columns are not imported: {{names}}',
  include: 'Import {{title}}',
  addTo: 'Add to {{title}}',
  findCard: 'Search cards',
  import_one: 'Import {{count}} item',
  import_other: 'Import {{count}} items',
  imported_one: '{{count}} item imported',
  imported_other: '{{count}} items imported',
  destinations: {
    person: 'New person card',
    topic: 'New topic card',
    twin: 'Add new notes to its card',
    card: 'An existing card',
    skip: 'Skip',
  },
  repeats: {
    card: 'Already a card',
    item: 'Repeated',
  },
  errors: {
    nothing:
      'No prayers were found. Put each person or topic on a line of its own.',
    brokenExport: 'This export is damaged or cut short. Export it again.',
    unknownExport: 'This JSON file is not a PrayerMate or Google Keep export.',
    noHeader:
      'It is not clear which column is which. Add a first row that names them: Title, Notes, List.',
    tooMany: 'An import can hold 5,000 items. Split this list.',
    longNotes:
      'The notes of “{{title}}” would pass 100,000 characters. Shorten or split them.',
  },
};
