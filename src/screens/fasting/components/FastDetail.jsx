import { faPen } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Header from '../../../components/common/Header';
import IconButton from '../../../components/common/IconButton';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import ReminderNotice from '../../../components/habits/ReminderNotice';
import Scripture from '../../../components/scripture/Scripture';
import { ROUTES } from '../../../constants/routes.js';
import FastActions from './FastActions';
import FastPrayers from './FastPrayers';
import FastStatus from './FastStatus';
import HealthCaution from './HealthCaution';
import ReflectionSheet from './ReflectionSheet';
import { useSortedFasts } from './useFastClock.js';

const FastDetail = ({ record }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { open, history } = useSortedFasts([record]);
  const fast = open[0] ?? history[0];
  const [isReflecting, setIsReflecting] = useState(false);
  const action = {
    running: 'fasting.endEarly',
    over: 'fasting.finish',
    finished: fast.reflection
      ? 'fasting.editReflection'
      : 'fasting.addReflection',
  }[fast.phase];

  return (
    <Screen
      column="list"
      header={
        <Header title={t(`fasting.kinds.${fast.kind}`)}>
          {!fast.endedAt && (
            <IconButton
              icon={faPen}
              label={t('common.edit')}
              onPress={() =>
                navigation.navigate(ROUTES.fastEditor, { id: fast.id })
              }
            />
          )}
        </Header>
      }
      footer={
        action && (
          <Button
            kind={fast.phase === 'over' ? 'main' : 'secondary'}
            label={t(action)}
            onPress={() => setIsReflecting(true)}
          />
        )
      }
    >
      <FastStatus fast={fast} />
      {['purpose', 'givingUp', 'reflection']
        .filter(name => fast[name])
        .map(name => (
          <Card key={name} large className="gap-2">
            <Text variant="overline" tone="inkSoft" level={2}>
              {t(`fasting.${name}`)}
            </Text>
            <Text selectable>{fast[name]}</Text>
          </Card>
        ))}
      {fast.verseRefs.map(passage => (
        <Card key={passage} large>
          <Scripture passage={passage} />
        </Card>
      ))}
      <FastPrayers ids={fast.cardIds} />
      {['planned', 'running'].includes(fast.phase) && (
        <>
          <HealthCaution fast={fast} />
          {fast.reminds && <ReminderNotice />}
        </>
      )}
      <FastActions record={record} />
      {isReflecting && (
        <ReflectionSheet
          record={record}
          onClose={() => setIsReflecting(false)}
        />
      )}
    </Screen>
  );
};

export default FastDetail;
