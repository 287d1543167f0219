import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Grid from '../../components/common/Grid';
import IconDisc from '../../components/common/IconDisc';
import ListCard from '../../components/common/ListCard';
import Screen from '../../components/common/Screen';
import StepHeader from '../../components/common/StepHeader';
import StepTitle from '../../components/common/StepTitle';
import Tick from '../../components/common/Tick';
import { HABIT_ICONS } from '../../constants/habitIcons.js';
import { HABIT_KINDS } from '../../constants/habits.js';
import { ROUTES } from '../../constants/routes.js';
import { useLayout } from '../../context/useLayout.js';

const PickHabits = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const [isPicked, setIsPicked] = useState({});
  const kinds = HABIT_KINDS.filter(kind => isPicked[kind]);

  return (
    <Screen
      column="list"
      header={<StepHeader step={1} steps={2} />}
      footer={
        <Button
          label={t('common.continue')}
          disabled={kinds.length === 0}
          onPress={() =>
            navigation.navigate(ROUTES.pickReminders, { kinds: kinds.join() })
          }
        />
      }
    >
      <StepTitle
        titleKey="onboarding.habitsTitle"
        text={t('onboarding.habitsText')}
      />
      <Grid columns={isTablet ? 2 : 1}>
        {HABIT_KINDS.map(kind => (
          <ListCard
            key={kind}
            role="checkbox"
            aria-checked={kinds.includes(kind)}
            chosen={isPicked[kind]}
            leading={<IconDisc icon={HABIT_ICONS[kind]} />}
            title={t(`habits.names.${kind}`)}
            detail={t(`habits.about.${kind}`)}
            trailing={<Tick isOn={isPicked[kind]} />}
            onPress={() =>
              setIsPicked({ ...isPicked, [kind]: !isPicked[kind] })
            }
          />
        ))}
      </Grid>
    </Screen>
  );
};

export default PickHabits;
