import {
  faBookBible,
  faBrain,
  faCheck,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Header from '../../../components/common/Header';
import Screen from '../../../components/common/Screen';
import { ROUTES, TABS } from '../../../constants/routes.js';
import { useToday } from '../../../context/useCalendar.js';
import { isDue } from '../../../rules/memory/scheduler.js';

const RoundEnd = ({ verses, onContinue }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const count = verses.filter(verse => isDue(verse, today)).length;

  return (
    <Screen column="form" header={<Header closes title={t('memory.review')} />}>
      {verses.length === 0 ? (
        <EmptyState
          icon={faBrain}
          title={t('memory.emptyTitle')}
          text={t('memory.emptyText')}
        >
          <Button
            icon={faBookBible}
            label={t('memory.openBible')}
            onPress={() =>
              navigation.popTo(ROUTES.tabs, { screen: TABS.bible })
            }
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={faCheck}
          title={t('memory.roundDone')}
          text={
            count > 0 ? t('memory.due', { count }) : t('memory.allReviewed')
          }
        >
          {count > 0 && (
            <Button label={t('memory.keepGoing')} onPress={onContinue} />
          )}
          <Button
            kind={count > 0 ? 'quiet' : 'main'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
    </Screen>
  );
};

export default RoundEnd;
