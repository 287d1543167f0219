import { faPuzzlePiece, faRadio } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Tile from '../../../components/common/Tile';
import { ROUTES } from '../../../constants/routes.js';
import { useLayout } from '../../../context/useLayout.js';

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
  const { isCramped } = useLayout();

  return (
    <View className={`grow gap-3 ${isCramped ? '' : 'flex-row'}`}>
      {TILES.map(({ route, icon, title, detail }) => (
        <View key={route} className={isCramped ? '' : 'flex-1'}>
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
