import { faPuzzlePiece, faRadio } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Tile from '../../../components/common/Tile';
import { ROUTES } from '../../../constants/routes.js';

const TILES = [
  {
    route: ROUTES.verseRadio,
    icon: faRadio,
    title: 'listening.radio.title',
    detail: 'listening.radio.tile',
  },
  {
    route: ROUTES.games,
    icon: faPuzzlePiece,
    title: 'memory.games.title',
    detail: 'memory.games.detail',
  },
];

const PracticeTiles = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="grow flex-row gap-3">
      {TILES.map(({ route, icon, title, detail }) => (
        <View key={route} className="flex-1">
          <Tile
            icon={icon}
            title={t(title)}
            detail={t(detail)}
            onPress={() => navigation.navigate(route)}
          />
        </View>
      ))}
    </View>
  );
};

export default memo(PracticeTiles);
