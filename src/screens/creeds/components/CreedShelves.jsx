import {
  faCircleQuestion,
  faCross,
  faHouseChimney,
  faScroll,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Grid from '../../../components/common/Grid';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import SectionTitle from '../../../components/common/SectionTitle';
import Text from '../../../components/common/Text';
import PlanCard from '../../../components/plans/PlanCard';
import { ROUTES } from '../../../constants/routes.js';
import { useLayout } from '../../../context/useLayout.js';
import { usePortions } from '../../../context/usePlans.js';

const ICONS = {
  creed: faCross,
  catechism: faCircleQuestion,
  confession: faScroll,
  directory: faHouseChimney,
};

const CreedShelves = ({ creeds }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const portions = usePortions('creed');

  return (
    <>
      {i18n.language !== 'en' && (
        <Text variant="small" tone="inkSoft">
          {t('creeds.inEnglish')}
        </Text>
      )}
      {portions?.map(portion => (
        <PlanCard key={portion.plan.id} portion={portion} />
      ))}
      {Object.entries(ICONS).map(([kind, icon]) => (
        <Fragment key={kind}>
          <SectionTitle title={t(`creeds.kinds.${kind}`)} />
          <Grid columns={isTablet ? 2 : 1}>
            {creeds
              .filter(creed => creed.kind === kind)
              .map(({ id, title, year, noun, unitCount }) => (
                <ListCard
                  key={id}
                  leading={<IconDisc icon={icon} />}
                  title={title}
                  detail={`${year} · ${t(`creeds.counts.${noun}`, { count: unitCount })}`}
                  onPress={() => navigation.navigate(ROUTES.creed, { id })}
                />
              ))}
          </Grid>
        </Fragment>
      ))}
    </>
  );
};

export default CreedShelves;
