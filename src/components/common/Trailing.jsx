import { usePainted } from './usePainted.js';

/**
 * Its children follow a frame behind, so that what the user waits for is drawn sooner.
 * If it `startsEmpty`, that goes for the first frame too.
 */
const Trailing = ({ startsEmpty, children }) =>
  usePainted(children, startsEmpty ? null : children);

export default Trailing;
