import { faLockOpen, faSeedling } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorBanner from '../../components/common/ErrorBanner';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { useApp } from '../../context/AppContext';
import EarnByPrayer from './components/EarnByPrayer';
import EarnByVerse from './components/EarnByVerse';

const EarnBreak = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { focus } = useApp();
  const { phase, rule, permission } = useStore(focus);
  // It lives only as long as this screen, so breaks cannot be saved up.
  const [isEarned, setIsEarned] = useState(false);
  const start = useMutation({
    mutationFn: focus.startBreak,
    onSuccess: () => navigation.goBack(),
  });
  const header = <Header closes title={t('focus.shield.earn')} />;

  if (phase === 'blocked' && !isEarned) {
    const Earn = rule.earnMethod === 'prayer' ? EarnByPrayer : EarnByVerse;
    return <Earn header={header} onDone={() => setIsEarned(true)} />;
  }
  return (
    <Screen column="form" header={header}>
      <ErrorBanner error={start.error} />
      {isEarned && (
        <EmptyState
          icon={faSeedling}
          title={t('focus.earn.earnedTitle')}
          text={t('focus.earn.earnedText')}
        >
          <Button
            label={t('focus.earn.start', { minutes: rule.breakMinutes })}
            busy={start.isPending}
            onPress={start.mutate}
          />
          <Button
            kind="quiet"
            label={t('focus.earn.skip')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
      {!isEarned && permission && (
        <EmptyState
          icon={faLockOpen}
          title={t('focus.earn.unlocked')}
          text={t(`focus.errors.noBreak.${phase}`)}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
};

export default EarnBreak;
