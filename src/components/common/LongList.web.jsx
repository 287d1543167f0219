import { FlatList, ScrollView, View } from 'react-native';

// A covered row keeps its last size, or the list would lose its place.
const Cell = ({ onLayout, onFocusCapture, style, children }) => (
  <View
    style={style}
    onFocusCapture={onFocusCapture}
    onLayout={event => event.nativeEvent.layout.width > 0 && onLayout?.(event)}
  >
    {children}
  </View>
);

// The end of a scroll is reported late. If the list is covered by then, it reads as the top.
const renderScroller = ({ onScroll, ...props }) => (
  <ScrollView
    {...props}
    onScroll={event =>
      event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event)
    }
  />
);

// Under another screen, a browser measures every row as 0 high. FlashList then
// draws them all in trying to fill its window, which freezes the page.
const LongList = props => (
  <FlatList
    CellRendererComponent={Cell}
    renderScrollComponent={renderScroller}
    initialNumToRender={6}
    windowSize={5}
    {...props}
  />
);

export default LongList;
