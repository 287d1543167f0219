import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

const styles = StyleSheet.create({ pager: { flex: 1 } });

/** Swipes between `count` pages, drawn by `children(index)` when near the `page` in view. */
const Pager = ({ count, page, onChange, children }) => {
  const pager = useRef(null);
  const firstPage = useRef(page).current;
  useEffect(() => pager.current.setPage(page), [page]);

  return (
    <PagerView
      ref={pager}
      style={styles.pager}
      initialPage={firstPage}
      onPageSelected={({ nativeEvent }) =>
        nativeEvent.position !== page && onChange(nativeEvent.position)
      }
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} collapsable={false}>
          {Math.abs(index - page) <= 1 && children(index)}
        </View>
      ))}
    </PagerView>
  );
};

export default Pager;
