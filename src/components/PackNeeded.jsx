import { useInstalledPacks } from '../context/useLibrary.js';
import PackOffer from './library/PackOffer';

/** Shows its children once a pack is installed. Until then it offers the download. */
const PackNeeded = ({ id, children }) =>
  useInstalledPacks()[id] ? children : <PackOffer id={id} />;

export default PackNeeded;
