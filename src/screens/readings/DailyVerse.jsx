import { faBookOpen, faCommentDots } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FeatureCard from '../../components/common/FeatureCard';
import Grid from '../../components/common/Grid';
import Text from '../../components/common/Text';
import Tile from '../../components/common/Tile';
import Scripture from '../../components/scripture/Scripture';
import { ROUTES } from '../../constants/routes.js';
import DailyArticle from './components/DailyArticle';

const DailyVerse = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <DailyArticle habit="verse">
      {({ ref: passage, study }) => (
        <>
          <FeatureCard>
            <Scripture passage={passage} onGrove />
          </FeatureCard>
          <Text variant="reading" lang="en" className="my-2">
            {study}
          </Text>
          <Grid columns={2} gap={12}>
            <Tile
              icon={faBookOpen}
              title={t('readings.context')}
              onPress={() => navigation.push(ROUTES.passage, { passage })}
            />
            <Tile
              icon={faCommentDots}
              title={t('readings.commentary')}
              onPress={() =>
                navigation.push(ROUTES.passage, {
                  passage,
                  study: 'commentary',
                })
              }
            />
          </Grid>
        </>
      )}
    </DailyArticle>
  );
};

export default DailyVerse;
