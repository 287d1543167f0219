import {
  faBookBible,
  faCross,
  faDove,
  faFeatherPointed,
  faFileImport,
  faHourglassHalf,
  faLayerGroup,
  faSliders,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Grid from '../../components/common/Grid';
import Header from '../../components/common/Header';
import IconDisc from '../../components/common/IconDisc';
import ListCard from '../../components/common/ListCard';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import Tile from '../../components/common/Tile';
import { ROUTES } from '../../constants/routes.js';
import { useLayout } from '../../context/useLayout.js';
import { TEMPLATES } from '../../rules/plans/templates.js';
import TemplateSheet from './components/TemplateSheet';

const ICONS = {
  year: faBookBible,
  chronological: faHourglassHalf,
  mcheyne: faLayerGroup,
  newTestament: faDove,
  gospels: faCross,
  psalmsAndProverbs: faFeatherPointed,
};

const NewPlan = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const [chosen, setChosen] = useState(null);

  return (
    <Screen column="list" header={<Header title={t('plans.new')} />}>
      <Grid columns={isTablet ? 2 : 1}>
        <ListCard
          leading={<IconDisc icon={faFileImport} />}
          title={t('plans.import.title')}
          detail={t('plans.import.about')}
          onPress={() => navigation.navigate(ROUTES.importPlan)}
        />
        <ListCard
          leading={<IconDisc icon={faSliders} />}
          title={t('plans.custom.title')}
          detail={t('plans.custom.about')}
          onPress={() => navigation.navigate(ROUTES.customPlan)}
        />
      </Grid>
      <SectionTitle title={t('plans.gallery')} />
      <Grid columns={isTablet ? 3 : 2} gap={12}>
        {Object.entries(TEMPLATES).map(([id, { dayCount }]) => (
          <Tile
            key={id}
            icon={ICONS[id]}
            title={t(`plans.templates.${id}.title`)}
            detail={t('plans.days', { count: dayCount })}
            onPress={() => setChosen(id)}
          />
        ))}
      </Grid>
      {chosen && <TemplateSheet id={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
};

export default NewPlan;
