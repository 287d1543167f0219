import { faFeather } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import LongList from '../../../components/common/LongList';
import { useColumn } from '../../../components/common/useColumn.js';
import FastCard from './FastCard';

const renderFast = ({ item }) => (
  <View className="pb-2">
    <FastCard fast={item} />
  </View>
);

const FastHistory = ({ fasts, onPlan }) => {
  const { t } = useTranslation();

  return (
    <LongList
      data={fasts}
      keyExtractor={fast => fast.id}
      renderItem={renderFast}
      contentContainerStyle={useColumn('list').content}
      ListEmptyComponent={
        <EmptyState
          icon={faFeather}
          title={t('fasting.noHistoryTitle')}
          text={t('fasting.noHistoryText')}
        >
          <Button label={t('fasting.plan')} onPress={onPlan} />
        </EmptyState>
      }
    />
  );
};

export default FastHistory;
