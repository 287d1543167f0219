import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import { useApp } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';

/** Fetches the answer to a thread's waiting question, and stands in its place until it comes. */
const Waiting = ({ thread }) => {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { study } = useApp();
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['study', thread.id, thread.turns.length, thread.question],
    queryFn: () => study.answer(thread, i18n.language),
    refetchOnWindowFocus: false,
  });

  return error && !isFetching ? (
    <Banner
      title={t('study.needsConnection')}
      text={t(error.status === 429 ? 'study.overLimit' : 'study.kept')}
      action={
        <Button
          compact
          kind="amber"
          label={t('common.retry')}
          onPress={refetch}
        />
      }
    />
  ) : (
    <Card className="max-w-full flex-row items-center gap-3 self-start rounded-bl">
      <ActivityIndicator aria-hidden color={colors.leaf} />
      <Text tone="inkSoft" className="shrink">
        {t('study.searching')}
      </Text>
    </Card>
  );
};

export default Waiting;
