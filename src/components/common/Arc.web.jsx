import { MOTION_MS } from '../../constants/tokens.js';

const FILLING = {
  transition: `stroke-dashoffset ${MOTION_MS.fill}ms ease-out`,
};

const Arc = ({ size, track, arc, gap }) => (
  <svg width={size} height={size}>
    <circle {...track} />
    <circle {...arc} strokeDashoffset={gap} style={FILLING} />
  </svg>
);

export default Arc;
