import { faDownload } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Grid from '../../components/common/Grid';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import Scripture from '../../components/scripture/Scripture';
import { usePassageNames } from '../../components/scripture/useVerseNames.js';
import { ROUTES } from '../../constants/routes.js';
import { useLayout } from '../../context/useLayout.js';
import {
  useInstalledPacks,
  useReadingTranslation,
} from '../../context/useLibrary.js';
import { listTranslations } from '../../rules/bible/translations.js';
import { requirePassage } from './components/requirePassage.js';

/** One passage in every installed translation, the reader's own first. */
const Compare = ({ route }) => {
  const passage = requirePassage(route);
  const { t } = useTranslation();
  const nameOf = usePassageNames();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const own = useReadingTranslation();
  const packs = listTranslations(useInstalledPacks()).sort(
    (a, b) => (b.id === own) - (a.id === own),
  );

  return (
    <Screen
      header={<Header overline={t('bible.compare')} title={nameOf(passage)} />}
    >
      <Grid columns={isTablet ? 2 : 1} gap={12}>
        {packs.map(({ id, title }) => (
          <Card key={id} role="group" aria-label={title} className="grow gap-1">
            <Text variant="item" level={2}>
              {title}
            </Text>
            <Scripture passage={passage} translation={id} />
          </Card>
        ))}
      </Grid>
      <Button
        kind="quiet"
        icon={faDownload}
        label={t('bible.moreTranslations')}
        onPress={() => navigation.navigate(ROUTES.downloads)}
      />
    </Screen>
  );
};

export default Compare;
