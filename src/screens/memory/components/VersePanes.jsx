import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import Text from '../../../components/common/Text';
import { useVersePassage } from '../../../components/memory/useVersePassage.js';
import ListAndDetail from '../../../components/split/ListAndDetail';
import { useCanSplit } from '../../../components/split/useCanSplit.js';
import { ROUTES } from '../../../constants/routes.js';
import { LAYOUT } from '../../../constants/tokens.js';
import { useLayout } from '../../../context/useLayout.js';
import { soonestFirst } from '../../../rules/memory/scheduler.js';
import VerseDetail from './VerseDetail';
import VerseList from './VerseList';

/** The list. On a wide window it has the chosen verse beside it, or else the one due first. */
const VersePanes = ({ verses }) => {
  const navigation = useNavigation();
  const { width, fontScale } = useLayout();
  const isSplit = useCanSplit();
  const [chosenId, setChosenId] = useState(null);
  const verse = useMemo(
    () =>
      isSplit
        ? (verses.find(({ id }) => id === chosenId) ??
          soonestFirst(verses, 1)[0])
        : undefined,
    [isSplit, verses, chosenId],
  );
  const passage = useVersePassage(verse);
  const openVerse = useCallback(
    id => navigation.navigate(ROUTES.memoryVerse, { id }),
    [navigation],
  );

  return (
    <ListAndDetail
      isSplit={isSplit}
      chosenId={verse?.id}
      renderList={padding => (
        <VerseList
          verses={verses}
          columns={!isSplit && width / fontScale >= LAYOUT.tabletFrom ? 2 : 1}
          padding={padding}
          chosenId={verse?.id}
          onOpen={isSplit ? setChosenId : openVerse}
        />
      )}
    >
      <Text variant="heading" level={2} className="px-1">
        {passage}
      </Text>
      <VerseDetail verse={verse} />
    </ListAndDetail>
  );
};

export default VersePanes;
