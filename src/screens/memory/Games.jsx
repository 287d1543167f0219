import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Grid from '../../components/common/Grid';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import Tile from '../../components/common/Tile';
import { useVersePassage } from '../../components/memory/useVersePassage.js';
import { ROUTES } from '../../constants/routes.js';
import { useRecord } from '../../context/useRecords.js';
import { GAMES } from './games/index.js';

/** The games, to play with all the user's verses or with the one that `id` names. */
const Games = ({ route }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verse = useRecord('memoryVerses', route.params?.id);
  const passage = useVersePassage(verse);

  return (
    <Screen
      column="list"
      header={<Header title={t('memory.games.title')} overline={passage} />}
    >
      <Text tone="inkSoft">{t('memory.games.text')}</Text>
      <Grid columns={2} gap={12}>
        {Object.entries(GAMES).map(([game, { icon }]) => (
          <Tile
            key={game}
            icon={icon}
            title={t(`memory.games.${game}.title`)}
            detail={t(`memory.games.${game}.text`)}
            onPress={() =>
              navigation.navigate(ROUTES.game, { ...route.params, game })
            }
          />
        ))}
      </Grid>
    </Screen>
  );
};

export default Games;
