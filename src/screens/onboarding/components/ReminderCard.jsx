import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import Text from '../../../components/common/Text';
import ReminderChip from '../../../components/habits/ReminderChip';
import { HABIT_ICONS } from '../../../constants/habitIcons.js';
import { useLayout } from '../../../context/useLayout.js';

/** A habit's name with its reminder beside it, or under it where large text needs the width. */
const ReminderCard = ({ kind, time, onChange }) => {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const name = t(`habits.names.${kind}`);
  const chip = <ReminderChip kind={kind} time={time} onChange={onChange} />;

  return isCramped ? (
    <Card className="items-start gap-1">
      <Text variant="item">{name}</Text>
      {chip}
    </Card>
  ) : (
    <ListCard
      leading={<IconDisc icon={HABIT_ICONS[kind]} />}
      title={name}
      trailing={chip}
    />
  );
};

export default ReminderCard;
