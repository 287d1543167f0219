import { useTheme } from '../../context/ThemeContext';

const RIGID = { flexShrink: 0, position: 'relative' };

// A screen has dozens of icons, and a browser draws a bare <svg> much sooner.
const Icon = ({ icon, size = 20, tone = 'ink', color }) => {
  const { colors } = useTheme();
  const [width, height, , , path] = icon.icon;
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${width} ${height}`}
      overflow="visible"
      style={RIGID}
    >
      <path d={path} fill={color ?? colors[tone]} />
    </svg>
  );
};

export default Icon;
