import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import SectionTitle from '../../../components/common/SectionTitle';
import { useColumn } from '../../../components/common/useColumn.js';
import GroupList from '../../../components/groups/GroupList';
import CardDetail from './CardDetail';
import PrayList from './PrayList';

const LIST_WIDTH = 360;
const HALF_GAP = 12;

/** On a wide window the list has its detail beside it. */
const SideBySide = ({ cards, view, ...props }) => {
  const { t } = useTranslation();
  const { content } = useColumn('page');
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
    <View className="flex-1 flex-row">
      <View style={{ width: content.paddingLeft + LIST_WIDTH + HALF_GAP }}>
        <PrayList
          {...props}
          cards={cards}
          view={view}
          chosenId={card?.id}
          padding={{ ...content, paddingRight: HALF_GAP }}
          onOpen={id => setChosen({ ...chosen, [view]: id })}
        />
      </View>
      <ScrollView key={card?.id} className="flex-1">
        <View className="gap-3" style={{ ...content, paddingLeft: HALF_GAP }}>
          {card && <CardDetail card={card} />}
          {view === 'shared' && (
            <>
              <SectionTitle title={t('groups.title')} />
              <GroupList />
            </>
          )}
        </View>
      </ScrollView>
    </View>
  );
};

export default SideBySide;
