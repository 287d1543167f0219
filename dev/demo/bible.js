const HIGHLIGHTS = {
  'JHN.1.1': 'gold',
  'JHN.1.5': 'blue',
  'PSA.23.1': 'green',
  'LAM.3.22-LAM.3.23': 'rose',
  'ROM.8.38-ROM.8.39': 'violet',
};

const NOTES = {
  'JHN.1.4': 'Life first, then light. Compare the order in Genesis 1.',
  'PSA.23.4-PSA.23.5':
    'In the valley David stops saying “He” and starts saying “You”.',
};

export const bible = async account => {
  // Whichever of the two is the default here, its pages have colour.
  const translation = account.library.getState().installed.bsb ? 'bsb' : 'web';
  for (const [passage, color] of Object.entries(HIGHLIGHTS)) {
    await account.bible.highlight(translation, passage, color);
  }
  for (const [ref, body] of Object.entries(NOTES)) {
    await account.bible.saveNote({ ref, body });
  }
};
