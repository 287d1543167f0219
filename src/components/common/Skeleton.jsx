import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Later from './Later';

// Local data comes sooner than this, and a flash of grey would only distract.
const SHOW_AFTER_MS = 300;

const Skeleton = ({ rows = 4, height = 72 }) => {
  const { t } = useTranslation();

  return (
    <Later ms={SHOW_AFTER_MS}>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="gap-2"
      >
        {Array.from({ length: rows }, (_, row) => (
          <View key={row} className="rounded-2xl bg-well" style={{ height }} />
        ))}
      </View>
    </Later>
  );
};

export default Skeleton;
