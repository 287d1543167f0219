export const bible = async account => {
  await account.bible.highlight('web', 'JHN.1.1', 'gold');
  await account.bible.highlight('web', 'JHN.1.5', 'blue');
  await account.bible.highlight('web', 'PSA.23.1', 'green');
  await account.bible.saveNote({
    ref: 'JHN.1.4',
    body: 'Life first, then light. Compare the order in Genesis 1.',
  });
};
