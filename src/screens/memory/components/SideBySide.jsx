import { useMemo } from 'react';
import Text from '../../../components/common/Text';
import { useVersePassage } from '../../../components/memory/useVersePassage.js';
import ListAndDetail from '../../../components/split/ListAndDetail';
import { soonestFirst } from '../../../rules/memory/scheduler.js';
import VerseDetail from './VerseDetail';
import VerseList from './VerseList';

/** On a wide window the list has the chosen verse beside it, or else the one due first. */
const SideBySide = ({ verses, chosenId, onChoose }) => {
  const verse = useMemo(
    () =>
      verses.find(({ id }) => id === chosenId) ?? soonestFirst(verses, 1)[0],
    [verses, chosenId],
  );
  const passage = useVersePassage(verse);

  return (
    <ListAndDetail
      chosenId={verse.id}
      renderList={padding => (
        <VerseList
          verses={verses}
          columns={1}
          padding={padding}
          chosenId={verse.id}
          onOpen={onChoose}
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

export default SideBySide;
