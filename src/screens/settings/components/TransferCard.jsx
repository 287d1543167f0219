import { faCircleCheck } from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ErrorBanner from '../../../components/common/ErrorBanner';
import IconDisc from '../../../components/common/IconDisc';
import Text from '../../../components/common/Text';

const SHORTFALLS = ['locked', 'missingFiles', 'unreadable'];

/** Export or restore, which afterwards says what it did and all that it left out. */
const TransferCard = ({ name, icon, kind, run, unlock }) => {
  const { t } = useTranslation();
  const { data, error, isPending, mutate } = useMutation({ mutationFn: run });

  return (
    <Card large className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc square icon={icon} size={40} />
        <Text variant="section" level={2} className="flex-1">
          {t(`account.data.${name}.title`)}
        </Text>
      </View>
      <Text tone="inkSoft">{t(`account.data.${name}.text`)}</Text>
      <ErrorBanner error={error} />
      {data && (
        <View role="status" aria-live="polite" className="gap-2">
          <Banner
            tone="leaf"
            icon={faCircleCheck}
            text={t(`account.data.${name}.done`, { count: data.records })}
          />
          {data.isBehind && <Banner text={t('account.data.behind')} />}
          {SHORTFALLS.filter(key => data[key] > 0).map(key => (
            <Banner
              key={key}
              text={t(`account.data.${key}`, { count: data[key] })}
              action={key === 'locked' && unlock}
            />
          ))}
        </View>
      )}
      <Button
        kind={kind}
        label={t(`account.data.${name}.action`)}
        busy={isPending}
        onPress={mutate}
      />
    </Card>
  );
};

export default TransferCard;
