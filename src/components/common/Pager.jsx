import { Children, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

const styles = StyleSheet.create({ pager: { flex: 1 } });

/** Swipes between its children. `page` is the index of the one in view. */
const Pager = ({ page, onChange, children }) => {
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
      {Children.toArray(children).map(child => (
        <View key={child.key} collapsable={false}>
          {child}
        </View>
      ))}
    </PagerView>
  );
};

export default Pager;
