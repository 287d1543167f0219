import { dequal } from 'dequal/lite';
import { memo } from 'react';
import { View } from 'react-native';
import TextBlock from './TextBlock';

// A browser gives each positioned element a layer, which only the band needs.
const FLAT = 'web:static web:z-auto';

/** A block of the chapter, on a band while it is being read aloud. */
const TextRow = ({ rowRef, row, marks, look, taps }) => {
  const isSpoken = marks.some(mark => mark.isSpoken);
  // Poetry hangs the number of a verse that starts the line in the margin.
  const hangs = row.kind === 'poetry' && row.runs[0]?.isFirst;
  const flow = look.isRtl ? 'flex-row-reverse' : 'flex-row';

  return (
    <View
      ref={rowRef(row)}
      className={`${hangs ? `items-baseline pt-1 ${flow}` : ''} ${isSpoken ? '' : FLAT}`}
    >
      {isSpoken && (
        <View
          testID="spoken-verse"
          className="absolute -inset-x-6 inset-y-0 border-l-[3px] border-leaf bg-wash web:-z-10"
        />
      )}
      <TextBlock
        row={row}
        hangs={hangs}
        marks={marks}
        look={look}
        taps={taps}
      />
    </View>
  );
};

export default memo(
  TextRow,
  (a, b) => a.row === b.row && a.look === b.look && dequal(a.marks, b.marks),
);
