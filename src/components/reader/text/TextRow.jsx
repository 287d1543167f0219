import { dequal } from 'dequal/lite';
import { memo } from 'react';
import { View } from 'react-native';
import TextBlock from './TextBlock';

/** A block of the chapter, on a band while it is being read aloud. */
const TextRow = ({ rowRef, ...block }) => (
  <View ref={rowRef(block.row)}>
    {block.marks.some(mark => mark.isSpoken) && (
      <View
        testID="spoken-verse"
        className="absolute -inset-x-6 inset-y-0 border-l-[3px] border-leaf bg-wash"
      />
    )}
    <TextBlock {...block} />
  </View>
);

export default memo(
  TextRow,
  (a, b) => a.row === b.row && a.look === b.look && dequal(a.marks, b.marks),
);
