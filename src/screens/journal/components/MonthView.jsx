import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Card from '../../../components/common/Card';
import MonthCalendar from '../../../components/common/MonthCalendar';
import { useColumn } from '../../../components/common/useColumn.js';
import UnreadableBanner from '../../../components/vault/UnreadableBanner';
import { useToday } from '../../../context/useCalendar.js';
import { useLayout } from '../../../context/useLayout.js';
import { useRecords } from '../../../context/useRecords.js';
import { monthOf } from '../../../rules/days.js';
import { newestFirst } from '../../../rules/journal/entries.js';
import EntriesHeading from './EntriesHeading';
import EntryList from './EntryList';
import Invitation from './Invitation';
import OnThisDay from './OnThisDay';
import TodaysPrompt from './TodaysPrompt';

const CALENDAR_WIDTH = 380;
const HALF_GAP = 12;

/** The calendar, with the entries of its month or chosen day below it or beside it. */
const MonthView = ({ column }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { content } = useColumn(column);
  const today = useToday();
  const [{ month = monthOf(today), day }, setPlace] = useState({});
  const entries = useRecords('journalEntries', [month]);
  const shown = useMemo(
    () =>
      newestFirst(entries?.filter(({ date }) => !day || date === day) ?? []),
    [entries, day],
  );

  // The calendar is dear to draw, so it first appears with its marks. After that
  // it stays while another month loads.
  if (!entries && month === monthOf(today)) {
    return null;
  }

  const markOf = date => {
    const count = entries?.filter(entry => entry.date === date).length;
    return count ? t('journal.entries', { count }) : undefined;
  };

  const overview = (
    <>
      <UnreadableBanner />
      <TodaysPrompt />
      <Card large flush className="p-2">
        <MonthCalendar
          month={month}
          chosen={day}
          markOf={markOf}
          canChoose={date => date <= today || Boolean(markOf(date))}
          onChoose={date =>
            setPlace({ month, day: date === day ? undefined : date })
          }
          onMonthChange={next => setPlace({ month: next })}
        />
      </Card>
    </>
  );

  const list = (
    <EntryList
      entries={shown}
      padding={isWide ? { ...content, paddingLeft: HALF_GAP } : content}
      header={
        <>
          {!isWide && overview}
          {entries && !day && month === monthOf(today) && (
            <OnThisDay day={today} />
          )}
          {(day || shown.length > 0) && (
            <EntriesHeading
              day={day}
              count={shown.length}
              onWholeMonth={() => setPlace({ month })}
            />
          )}
        </>
      }
      footer={
        entries && (
          <>
            <Invitation day={day} isEmpty={shown.length === 0} />
            {day && <OnThisDay day={day} />}
          </>
        )
      }
    />
  );

  return isWide ? (
    <View className="flex-1 flex-row">
      <View style={{ width: content.paddingLeft + CALENDAR_WIDTH + HALF_GAP }}>
        <ScrollView>
          <View
            className="gap-3"
            style={{ ...content, paddingRight: HALF_GAP }}
          >
            {overview}
          </View>
        </ScrollView>
      </View>
      <View className="flex-1">{list}</View>
    </View>
  ) : (
    list
  );
};

export default memo(MonthView);
