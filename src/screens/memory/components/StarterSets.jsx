import {
  faAnchor,
  faBookBible,
  faChildren,
  faCompass,
  faCross,
  faDove,
  faHandHoldingHeart,
  faHandsPraying,
  faHandshake,
  faHeart,
  faMountain,
  faShieldHalved,
} from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Grid from '../../../components/common/Grid';
import SectionTitle from '../../../components/common/SectionTitle';
import Sheet from '../../../components/common/Sheet';
import Tile from '../../../components/common/Tile';
import { useLayout } from '../../../context/useLayout.js';
import { STARTER_SETS } from '../../../rules/memory/starterSets.js';
import AddButton from './AddButton';
import FoundVerses from './FoundVerses';
import { useLookUp } from './useLookUp.js';

const ICONS = {
  gospel: faCross,
  assurance: faAnchor,
  peace: faDove,
  courage: faMountain,
  comfort: faHandHoldingHeart,
  prayer: faHandsPraying,
  word: faBookBible,
  temptation: faShieldHalved,
  forgiveness: faHandshake,
  love: faHeart,
  wisdom: faCompass,
  children: faChildren,
};

/** The topical sets. One that is added becomes a collection. */
const StarterSets = ({ translation, onAdded }) => {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const [opened, setOpened] = useState(null);
  const nameOf = set => t(`memory.sets.${set}`);
  const found = useLookUp(
    STARTER_SETS[opened]?.map(ref => ({ ref, collections: [nameOf(opened)] })),
    { translation },
  );

  return (
    <>
      <SectionTitle title={t('memory.add.starterSets')} />
      <Grid columns={isTablet ? 3 : 2} gap={12}>
        {Object.entries(STARTER_SETS).map(([set, refs]) => (
          <Tile
            key={set}
            icon={ICONS[set]}
            title={nameOf(set)}
            detail={t('memory.add.setSize', { count: refs.length })}
            onPress={() => setOpened(set)}
          />
        ))}
      </Grid>
      {opened && (
        <Sheet
          title={nameOf(opened)}
          footer={<AddButton verses={found.data} onAdded={onAdded} />}
          onClose={() => setOpened(null)}
        >
          <FoundVerses found={found} />
        </Sheet>
      )}
    </>
  );
};

export default StarterSets;
