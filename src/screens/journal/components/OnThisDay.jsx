import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import SectionTitle from '../../../components/common/SectionTitle';
import { useRecords } from '../../../context/useRecords.js';
import {
  monthsRecalledOn,
  recalledOn,
} from '../../../rules/journal/entries.js';
import EntryCard from './EntryCard';

const FIRST_SHOWN = 2;

/** What was written on this `day` of earlier years. */
const OnThisDay = ({ day }) => {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const entries = recalledOn(
    useRecords('journalEntries', monthsRecalledOn(day)) ?? [],
    day,
  );
  const shown = showsAll ? entries : entries.slice(0, FIRST_SHOWN);

  return (
    entries.length > 0 && (
      <View className="gap-2">
        <SectionTitle title={t('journal.onThisDay')}>
          {shown.length < entries.length && (
            <Button
              compact
              kind="quiet"
              label={t('journal.showAll', { number: entries.length })}
              onPress={() => setShowsAll(true)}
              className="max-w-[50%]"
            />
          )}
        </SectionTitle>
        {shown.map(entry => (
          <EntryCard key={entry.id} entry={entry} dateStyle="withYear" />
        ))}
      </View>
    )
  );
};

export default OnThisDay;
