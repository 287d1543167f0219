import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import SectionTitle from '../../../components/common/SectionTitle';
import GroupList from '../../../components/groups/GroupList';
import ListAndDetail from '../../../components/split/ListAndDetail';
import CardDetail from './CardDetail';
import PrayList from './PrayList';

/** On a wide window the list has its detail beside it. */
const SideBySide = ({ cards, view, ...props }) => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState({});
  const card = useMemo(
    () =>
      cards.find(({ id }) => id === chosen[view]) ??
      cards.find(
        ({ status }) => status === (view === 'cards' ? 'active' : view),
      ),
    [cards, chosen, view],
  );

  return (
    <ListAndDetail
      chosenId={card?.id}
      renderList={padding => (
        <PrayList
          {...props}
          cards={cards}
          view={view}
          chosenId={card?.id}
          padding={padding}
          onOpen={id => setChosen({ ...chosen, [view]: id })}
        />
      )}
    >
      {card && <CardDetail card={card} />}
      {view === 'shared' && (
        <>
          <SectionTitle title={t('groups.title')} />
          <GroupList />
        </>
      )}
    </ListAndDetail>
  );
};

export default SideBySide;
