import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Grid from '../../../components/common/Grid';
import Tile from '../../../components/common/Tile';
import { useLayout } from '../../../context/useLayout.js';
import { MODULES } from '../modules.js';

const ModuleTiles = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();

  return (
    <Grid columns={isTablet ? 3 : 2} gap={12}>
      {MODULES.map(({ route, icon, titleKey }) => (
        <Tile
          key={route}
          icon={icon}
          title={t(titleKey)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Grid>
  );
};

export default ModuleTiles;
