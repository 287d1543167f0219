import { useTranslation } from 'react-i18next';
import PackNeeded from '../../components/PackNeeded';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import Scripture from '../../components/scripture/Scripture';
import { useToday } from '../../context/useCalendar.js';
import { CREEDS_PACK } from '../../rules/creeds/readCreeds.js';
import { confessionFor } from '../../rules/readings/confessions.js';
import FinishButton from './components/FinishButton';

/** The creed habit's reading until the creeds are installed. */
const Confession = () => {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <Screen
      column="reading"
      header={<Header title={t('habits.names.creed')} />}
    >
      <Text variant="title" level={2}>
        {t('creeds.fromScripture')}
      </Text>
      <Scripture passage={confessionFor(today)} byVerse />
      <FinishButton habit="creed" />
      <Text variant="small" tone="inkSoft" className="mt-4">
        {t('creeds.withoutCreeds')}
      </Text>
      <PackNeeded id={CREEDS_PACK} />
    </Screen>
  );
};

export default Confession;
