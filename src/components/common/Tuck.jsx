import { MOTION_MS } from '../../constants/tokens.js';
import Eased from './Eased';

/** Slides a bar out of the way, `distance` downwards, while it `isTucked`. */
const Tuck = ({ isTucked, distance, style, children }) => (
  <Eased
    property="transform"
    ms={MOTION_MS.fade}
    pointerEvents="box-none"
    style={[style, { transform: [{ translateY: isTucked ? distance : 0 }] }]}
  >
    {children}
  </Eased>
);

export default Tuck;
