import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Header from '../../components/common/Header';
import Pager from '../../components/common/Pager';
import Screen from '../../components/common/Screen';
import Segments from '../../components/common/Segments';
import { useApp } from '../../context/AppContext';
import { useFormat } from '../../context/useFormat.js';
import { partAt, readingAfter } from '../../rules/readings/calendar.js';
import DateButton from './components/DateButton';
import DevotionalPage from './components/DevotionalPage';
import { useReadingDate } from './components/useReadingDate.js';

// Swiping reaches a month each way from the date that was opened or picked.
const REACH = 62;
const PARTS = ['morning', 'evening'];

const pageOf = part => REACH + (part === 'evening' ? 1 : 0);

const Devotional = ({ route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useApp();
  const [middle, setMiddle] = useReadingDate();
  const [page, setPage] = useState(() =>
    pageOf(route.params?.part ?? partAt(clock.now().getHours())),
  );
  const { date, part } = readingAfter(middle, page - REACH);

  const goToDate = picked => {
    setMiddle(picked);
    setPage(pageOf(part));
  };

  return (
    <Screen
      column="reading"
      scrolls={false}
      header={
        <View className="gap-1 pb-2">
          <Header
            overline={format.day(date, 'full')}
            title={t('readings.devotional')}
          >
            <DateButton date={date} onChange={goToDate} />
          </Header>
          <Segments
            label={t('readings.devotional')}
            options={PARTS.map(value => ({
              value,
              label: t(`readings.${value}`),
            }))}
            value={part}
            onChange={chosen =>
              setPage(page + PARTS.indexOf(chosen) - PARTS.indexOf(part))
            }
          />
        </View>
      }
    >
      <Pager key={middle} count={2 * REACH + 2} page={page} onChange={setPage}>
        {index => <DevotionalPage {...readingAfter(middle, index - REACH)} />}
      </Pager>
    </Screen>
  );
};

export default Devotional;
