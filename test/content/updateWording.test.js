import { updateWording } from '../../content/devotional/updateWording.js';

test.each([
  [
    'He hath said that he careth for thee.',
    'He has said that he cares for you.',
  ],
  ['He trieth, searcheth and sitteth.', 'He tries, searches and sits.'],
  ['Thou askest, thou seekest, and diest.', 'You ask, you seek, and die.'],
  [
    'Thou has gone. Where doest thou feed?',
    'You have gone. Where do you feed?',
  ],
  ['Say ye to him, Received ye it?', 'Say to him, Did you receive it?'],
  ['Seest thou not what thou owest?', 'Do you not see what you owe?'],
  [
    'Thou art skilled in the art of prayer.',
    'You are skilled in the art of prayer.',
  ],
  [
    'Thine eyes see mine enemies, and all mine is thine.',
    'Your eyes see my enemies, and all mine is yours.',
  ],
  [
    'Hold thou me up, for I know thou art near.',
    'Hold me up, for I know you are near.',
  ],
  [
    'If thou be weary, be not thou afraid.',
    'If you are weary, do not be afraid.',
  ],
  [
    'The dearest guest in Nazareth has teeth.',
    'The dearest guest in Nazareth has teeth.',
  ],
])('%s', (original, updated) => {
  expect(updateWording(original)).toBe(updated);
});
