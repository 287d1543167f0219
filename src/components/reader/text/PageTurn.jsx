import { View } from 'react-native';
import { UNSEEN } from '../../common/unseen';
import { usePainted } from '../../common/usePainted.js';

/** Taking a long chapter down is slow, so a child with a new key is shown first. */
const PageTurn = ({ children: page }) => {
  const last = usePainted(page);

  return (last.key === page.key ? [page] : [last, page]).map(each => (
    <View
      key={each.key}
      collapsable={false}
      aria-hidden={each !== page}
      className={`absolute inset-0 ${each === page ? '' : UNSEEN}`}
    >
      {each}
    </View>
  ));
};

export default PageTurn;
