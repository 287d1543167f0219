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
  [
    'Thou hearest the sound thereof, but canst not tell whence it cometh.',
    'You hear the sound of it, but cannot tell from where it comes.',
  ],
  [
    'If I be his, and if they be hard, except it be so.',
    'If I am his, and if they are hard, unless it is so.',
  ],
  [
    'Nothing is thine own except thy sin.',
    'Nothing is your own except your sin.',
  ],
  [
    'Draw not nigh, and be not proud. Fear not, that ye be not judged.',
    'Do not draw near, and do not be proud. Fear not, that you be not judged.',
  ],
  [
    'An high priest is come for an hour.',
    'A high priest has come for an hour.',
  ],
  [
    'You hath he quickened who were well nigh lost.',
    'He has quickened you who were nearly lost.',
  ],
  ['Our life is hid, where he hid it.', 'Our life is hidden, where he hid it.'],
  [
    'Think not ye who mourn, that it is vain.',
    'Do not think you who mourn, that it is vain.',
  ],
])('%s', (original, updated) => {
  expect(updateWording(original)).toBe(updated);
});
