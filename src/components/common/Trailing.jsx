import { usePainted } from './usePainted.js';

/** Its children follow a frame behind, so that what the user waits for is drawn sooner. */
const Trailing = ({ children }) => usePainted(children);

export default Trailing;
