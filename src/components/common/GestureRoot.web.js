// In a browser gestures need no root, so their library can load with the first swipe.
export { Fragment as default } from 'react';
