import { faLock } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../components/common/Banner';
import FeatureCard from '../../../components/common/FeatureCard';
import Grid from '../../../components/common/Grid';
import SectionTitle from '../../../components/common/SectionTitle';
import Tile from '../../../components/common/Tile';
import Scripture from '../../../components/scripture/Scripture';
import UnreadableBanner from '../../../components/vault/UnreadableBanner';
import { ROUTES } from '../../../constants/routes.js';
import { useLayout } from '../../../context/useLayout.js';
import { FAST_KINDS } from '../../../rules/collections/fasting.js';
import FastCard from './FastCard';
import RunningFast from './RunningFast';
import { FAST_ICONS } from './icons.js';

/** The fasts that are under way or to come, then the kinds of fast to choose from. */
const FastPlans = ({ open }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const running = open.find(fast => fast.phase === 'running');

  return (
    <View className="gap-3">
      <UnreadableBanner />
      {running ? (
        <RunningFast fast={running} />
      ) : (
        <FeatureCard>
          <Scripture passage="MAT.5.6" onGrove />
        </FeatureCard>
      )}
      {open
        .filter(fast => fast !== running)
        .map(fast => (
          <FastCard key={fast.id} fast={fast} />
        ))}
      <SectionTitle title={t('fasting.plan')} />
      <Grid columns={isTablet ? 3 : 2} gap={12}>
        {FAST_KINDS.map(kind => (
          <Tile
            key={kind}
            icon={FAST_ICONS[kind]}
            title={t(`fasting.kinds.${kind}`)}
            detail={t(`fasting.about.${kind}`)}
            onPress={() => navigation.navigate(ROUTES.fastEditor, { kind })}
          />
        ))}
      </Grid>
      <Banner tone="leaf" icon={faLock} text={t('fasting.private')} />
    </View>
  );
};

export default FastPlans;
