import { useTranslation } from 'react-i18next';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import { PERSONA_ICONS } from './personaIcons.js';

const PersonaCard = ({ persona, onPress }) => {
  const { t } = useTranslation();

  return (
    <ListCard
      leading={<IconDisc icon={PERSONA_ICONS[persona]} />}
      title={t(`study.personas.${persona}.name`)}
      detail={t(`study.personas.${persona}.about`)}
      detailLines={4}
      onPress={onPress}
    />
  );
};

export default PersonaCard;
