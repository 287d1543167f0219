import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import VaultGate from '../../components/VaultGate';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import ListCard from '../../components/common/ListCard';
import LongList from '../../components/common/LongList';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Tick from '../../components/common/Tick';
import { useColumn } from '../../components/common/useColumn.js';
import CardMark from '../../components/prayer/CardMark';
import { ROUTES } from '../../constants/routes.js';
import { useToday } from '../../context/useCalendar.js';
import { usePrefs, useRecords } from '../../context/useRecords.js';
import { setInList } from '../../rules/lists.js';
import { searchCards } from '../../rules/prayer/cardRows.js';
import { cardsLeftOn, longestWaiting } from '../../rules/prayer/rotation.js';
import EmptyView from './components/EmptyView';

const Chooser = ({ cards, cardsPerDay }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { sides } = useColumn('list');
  const due = useMemo(
    () => cardsLeftOn(cards, today, cardsPerDay),
    [cards, today, cardsPerDay],
  );
  const offered = useMemo(
    () => [...new Set([...due, ...longestWaiting(cards)])],
    [due, cards],
  );
  const [ids, setIds] = useState(() => due.map(card => card.id));
  const [query, setQuery] = useState('');

  const renderCard = ({ item: card }) => {
    const isOn = ids.includes(card.id);
    return (
      <View className="pb-2">
        <ListCard
          role="checkbox"
          aria-checked={isOn}
          leading={<CardMark card={card} />}
          title={card.title}
          trailing={<Tick isOn={isOn} />}
          onPress={() => setIds(setInList(ids, card.id, !isOn))}
        />
      </View>
    );
  };

  return (
    <Screen
      column="list"
      scrolls={false}
      header={
        <View className="pb-3">
          <Header closes title={t('prayer.choose')} />
          <SearchField
            label={t('prayer.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      footer={
        <Button
          label={t('prayer.prayChosen', { count: ids.length })}
          disabled={ids.length === 0}
          onPress={() =>
            navigation.replace(ROUTES.guidedPrayer, { ids: ids.join() })
          }
        />
      }
    >
      <LongList
        data={searchCards(offered, query)}
        keyExtractor={card => card.id}
        renderItem={renderCard}
        contentContainerStyle={sides}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyView view="cards" isFiltered={query !== ''} />
        }
      />
    </Screen>
  );
};

const ChoosePrayers = () => {
  const cards = useRecords('prayerCards');
  const prefs = usePrefs('prayerPrefs');

  return (
    <VaultGate closes title={useTranslation().t('prayer.choose')}>
      {cards && prefs && (
        <Chooser cards={cards} cardsPerDay={prefs.cardsPerDay} />
      )}
    </VaultGate>
  );
};

export default ChoosePrayers;
