import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LongList from '../../../components/common/LongList';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import StepScreen from '../../../components/common/StepScreen';
import StepTitle from '../../../components/common/StepTitle';
import { useColumn } from '../../../components/common/useColumn.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../context/useRecords.js';
import { suggestDestinations } from '../../../rules/prayerImport/destinations.js';
import DestinationSheet from './DestinationSheet';
import ItemRow from './ItemRow';

const ImportPreview = ({ list: { items, unusedColumns }, onBack, onAdded }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { prayerImport } = useApp();
  const { sides } = useColumn('list');
  const cards = useRecords('prayerCards');
  // Once saving starts, the new cards must not turn their own items into duplicates.
  const [cardsBefore, setCardsBefore] = useState();
  const known = cardsBefore ?? cards;
  const suggested = useMemo(
    () => (known ? suggestDestinations(items, known) : []),
    [items, known],
  );
  const [changed, setChanged] = useState({});
  const [openIndex, setOpenIndex] = useState(null);
  const rows = suggested.map((item, index) => changed[index] ?? item);
  const kept = rows.filter(item => item.isKept);
  const count = kept.length;

  const change = (index, fields) =>
    setChanged({ ...changed, [index]: { ...rows[index], ...fields } });

  const saving = useMutation({
    mutationFn: async () => {
      setCardsBefore(cards);
      const undo = await prayerImport.add(kept);
      await onAdded();
      navigation.goBack();
      toast.undoable(t('prayerImport.imported', { count }), undo);
    },
    onError: toast.error,
    gcTime: 0,
  });

  return (
    <StepScreen
      step={2}
      steps={2}
      scrolls={false}
      onBack={onBack}
      footer={
        <Button
          label={t('prayerImport.import', { count })}
          disabled={count === 0}
          busy={saving.isPending}
          onPress={saving.mutate}
        />
      }
    >
      <LongList
        data={rows}
        contentContainerStyle={sides}
        renderItem={({ item, index }) => (
          <ItemRow
            item={item}
            onToggle={isKept => change(index, { isKept })}
            onPress={() => setOpenIndex(index)}
          />
        )}
        ListHeaderComponent={
          <View className="py-2">
            <StepTitle
              titleKey="prayerImport.check"
              text={t('prayerImport.checkText', { count: items.length })}
            />
            {unusedColumns.length > 0 && (
              <Banner
                text={t('prayerImport.unusedColumns', {
                  names: unusedColumns.join(', '),
                })}
              />
            )}
          </View>
        }
      />
      {openIndex !== null && (
        <DestinationSheet
          item={rows[openIndex]}
          cards={cards}
          onChange={fields => change(openIndex, fields)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </StepScreen>
  );
};

export default ImportPreview;
