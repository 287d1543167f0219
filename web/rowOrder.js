// A LongList reuses its rows and places them by style alone. The keyboard and screen
// readers follow the order in the page, which is put right here.
const REST_MS = 200;

const isBefore = (node, other) =>
  node.compareDocumentPosition(other) === node.DOCUMENT_POSITION_FOLLOWING;

const sortList = list => {
  const rows = [...list.children].sort((a, b) => a.dataset.row - b.dataset.row);
  // Moving a row would end its focus or its press, so the others move round it.
  const inUse = [':active', ':focus-within']
    .map(state => rows.findIndex(row => row.matches(state)))
    .find(place => place >= 0);
  const still = inUse ?? Math.floor(rows.length / 2);

  for (let place = still + 1; place < rows.length; place += 1) {
    if (!isBefore(rows[place - 1], rows[place])) {
      rows[place - 1].after(rows[place]);
    }
  }
  for (let place = still - 1; place >= 0; place -= 1) {
    if (!isBefore(rows[place], rows[place + 1])) {
      rows[place + 1].before(rows[place]);
    }
  }
};

const sortLists = () =>
  document
    .querySelectorAll('[data-row]:first-child')
    .forEach(row => sortList(row.parentElement));

/** Sorts the rows of every list when they come to rest, and before Tab moves the focus. */
export const keepRowsInOrder = () => {
  let timer;
  new window.MutationObserver(() => {
    clearTimeout(timer);
    timer = setTimeout(sortLists, REST_MS);
  }).observe(document.body, { subtree: true, attributeFilter: ['data-row'] });

  document.addEventListener(
    'keydown',
    ({ key }) => key === 'Tab' && sortLists(),
    { capture: true },
  );
};
