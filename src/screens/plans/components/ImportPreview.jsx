import { faMagnifyingGlass, faPen } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LongList from '../../../components/common/LongList';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Header from '../../../components/common/Header';
import Icon from '../../../components/common/Icon';
import ListCard from '../../../components/common/ListCard';
import Screen from '../../../components/common/Screen';
import SectionTitle from '../../../components/common/SectionTitle';
import Text from '../../../components/common/Text';
import { useColumn } from '../../../components/common/useColumn.js';
import StartPlanSheet from '../../../components/plans/StartPlanSheet';
import { describeReadings } from '../../../rules/plans/describeReadings.js';
import DayEditor from './DayEditor';

/** The unmatched lines and then the days, each of which can be corrected. */
const ImportPreview = ({ found, onChange, onEditText, onStarted }) => {
  const { t } = useTranslation();
  const { content } = useColumn('list');
  const [edited, setEdited] = useState(null);
  const [isStarting, setIsStarting] = useState(false);
  const { days, unmatched } = found;
  const isEmpty = days.length === 0;

  const rows = useMemo(
    () => [
      ...unmatched.map(line => ({ kind: 'line', line })),
      ...(days.length > 0 ? [{ kind: 'heading' }] : []),
      ...days.map((refs, dayIndex) => ({ kind: 'day', refs, dayIndex })),
    ],
    [days, unmatched],
  );

  const renderRow = ({ item }) => (
    <View className="pb-2">
      {item.kind === 'line' && (
        <View className="rounded-xl border border-line bg-well px-4 py-2">
          <Text variant="small" numberOfLines={3}>
            {item.line}
          </Text>
        </View>
      )}
      {item.kind === 'heading' && (
        <SectionTitle title={t('plans.import.found', { count: days.length })} />
      )}
      {item.kind === 'day' && (
        <ListCard
          title={describeReadings(item.refs, t)}
          detail={t('plans.day', { number: item.dayIndex + 1 })}
          trailing={<Icon icon={faPen} size={14} tone="inkFaint" />}
          accessibilityHint={t('common.edit')}
          onPress={() => setEdited(item)}
        />
      )}
    </View>
  );

  const saveDay = refs =>
    onChange({
      ...found,
      days: days
        .map((day, index) => (index === edited.dayIndex ? refs : day))
        .filter(day => day.length > 0),
    });

  return (
    <Screen
      column="list"
      scrolls={false}
      header={<Header title={t('plans.import.check')} />}
      footer={
        <>
          {!isEmpty && (
            <Button
              label={t('common.continue')}
              onPress={() => setIsStarting(true)}
            />
          )}
          <Button
            kind={isEmpty ? 'main' : 'quiet'}
            label={t('plans.import.editText')}
            onPress={onEditText}
          />
        </>
      }
    >
      <LongList
        data={rows}
        renderItem={renderRow}
        getItemType={row => row.kind}
        contentContainerStyle={content}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            {isEmpty && (
              <EmptyState
                icon={faMagnifyingGlass}
                title={t('plans.import.noneTitle')}
                text={t('plans.import.noneText')}
              />
            )}
            {unmatched.length > 0 && (
              <Banner
                title={t('plans.import.unmatched', { count: unmatched.length })}
                text={t('plans.import.unmatchedHint')}
              />
            )}
          </View>
        }
      />
      {edited && (
        <DayEditor
          day={edited}
          onSave={saveDay}
          onClose={() => setEdited(null)}
        />
      )}
      {isStarting && (
        <StartPlanSheet
          title={t('plans.import.defaultName')}
          plan={{ type: 'custom', days }}
          onStarted={onStarted}
          onClose={() => setIsStarting(false)}
        />
      )}
    </Screen>
  );
};

export default ImportPreview;
