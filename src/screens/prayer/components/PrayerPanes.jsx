import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import SectionTitle from '../../../components/common/SectionTitle';
import GroupList from '../../../components/groups/GroupList';
import ListAndDetail from '../../../components/split/ListAndDetail';
import { ROUTES } from '../../../constants/routes.js';
import CardDetail from './CardDetail';
import PrayList from './PrayList';

/** The list, with its detail beside it if `isSplit`. */
const PrayerPanes = ({ cards, view, isSplit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState({ shelf: 'all', query: '' });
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
      isSplit={isSplit}
      column="list"
      chosenId={card?.id}
      renderList={padding => (
        <PrayList
          cards={cards}
          view={view}
          filter={filter}
          onFilter={setFilter}
          chosenId={isSplit ? card?.id : undefined}
          padding={padding}
          onOpen={id =>
            isSplit
              ? setChosen({ ...chosen, [view]: id })
              : navigation.navigate(ROUTES.prayerCard, { id })
          }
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

export default PrayerPanes;
