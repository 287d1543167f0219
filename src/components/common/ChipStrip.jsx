import { ScrollView, View } from 'react-native';

/** One choice among the Chips that are its children, in a row that scrolls sideways. */
const ChipStrip = ({ label, dense, children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
  >
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row ${dense ? 'gap-1.5' : 'gap-2'}`}
    >
      {children}
    </View>
  </ScrollView>
);

export default ChipStrip;
