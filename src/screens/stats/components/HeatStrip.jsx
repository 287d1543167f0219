import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';

// A fuller day is also larger, so that colour is not the only sign.
const MARKS = {
  none: { tone: 'line', side: 1.5 },
  some: { tone: 'sprout', side: 2.5 },
  most: { tone: 'sprout', side: 4 },
  all: { tone: 'leaf', side: 5.5 },
};
const CELL = 10;

const squareAt = (index, side) =>
  `M${index * CELL + (CELL - side) / 2} ${(CELL - side) / 2}h${side}v${side}h${-side}z`;

/** A row of days with room for `length`. Each heat is one path, since a view for each day is slow. */
const HeatStrip = ({ heats, length = heats.length }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={{ aspectRatio: length }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${length * CELL} ${CELL}`}>
        {[...new Set(heats)].map(heat => {
          const { tone, side } = MARKS[heat];
          return (
            <Path
              key={heat}
              d={heats
                .map((own, index) =>
                  own === heat ? squareAt(index, side) : '',
                )
                .join('')}
              fill={colors[tone]}
              stroke={colors[tone]}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
    </View>
  );
};

export default HeatStrip;
