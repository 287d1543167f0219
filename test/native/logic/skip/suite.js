import { CHAPTERS, RADIO } from './queues.js';

export const sources = {
  kotlin: ['android/app/src/main/java/app/streamside/player/PlayQueue.kt'],
  swift: ['ios/Streamside/Player/PlayQueue.swift'],
};

// A place is [index, positionMs]; null is past the end.
const within = (queue, rows) =>
  rows.map(([name, skip, direction, [index, positionMs], expected]) => ({
    name,
    input: { queue, skip, direction, place: { index, positionMs } },
    expected,
  }));

export const cases = [
  ...within(CHAPTERS, [
    ['30 s on', 's30', 1, [0, 5000], [0, 35000]],
    ['10 s back', 's10', -1, [0, 35000], [0, 25000]],
    ['seconds run into the next chapter', 's30', 1, [0, 45000], [1, 25000]],
    ['seconds run back a chapter', 's60', -1, [1, 20000], [0, 10000]],
    ['seconds land on a boundary', 's10', 1, [0, 40000], [1, 0]],
    ['seconds pass over a whole item', 's10', 1, [1, 65000], [3, 1000]],
    ['seconds stop at the start', 's45', -1, [0, 5000], [0, 0]],
    ['seconds run past the end', 's15', 1, [2, 0], null],
    ['the next verse', 'verse', 1, [0, 5000], [0, 10000]],
    ['the next verse, from its start', 'verse', 1, [0, 10000], [0, 11000]],
    ['verse 1, from the announcement', 'verse', 1, [0, 0], [0, 3000]],
    ['a verse in the next chapter', 'verse', 1, [0, 45000], [1, 3000]],
    ['late in a verse, its start', 'verse', -1, [0, 13001], [0, 11000]],
    ['early in a verse, the one before', 'verse', -1, [0, 13000], [0, 10000]],
    ['a short verse is not passed over', 'verse', -1, [0, 11100], [0, 10000]],
    ['a verse in the chapter before', 'verse', -1, [1, 3500], [0, 40000]],
    ['back from before the first verse', 'verse', -1, [0, 1000], [0, 0]],
    ['on from the last verse', 'verse', 1, [3, 100], null],
    ['the next chapter', 'chapter', 1, [0, 5000], [1, 0]],
    ['late in a chapter, its start', 'chapter', -1, [3, 100], [2, 0]],
    ['early in a chapter, the one before', 'chapter', -1, [2, 900], [1, 0]],
    ['on from the last chapter', 'chapter', 1, [2, 100], null],
  ]),
  ...within(RADIO, [
    ['a verse skip passes the pause', 'verse', 1, [0, 1000], [2, 0]],
    ['back from a pause repeats its verse', 'verse', -1, [3, 500], [2, 0]],
    ['the loop goes round', 'verse', 1, [5, 1000], [0, 0]],
    ['the loop goes round backwards', 'verse', -1, [0, 500], [4, 0]],
    ['seconds go round the loop', 's30', 1, [5, 19000], [2, 4000]],
    ['a chapter skip moves one verse', 'chapter', 1, [1, 0], [2, 0]],
  ]),
];
