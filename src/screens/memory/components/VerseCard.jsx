import {
  faBrain,
  faCheck,
  faEllipsisVertical,
  faSeedling,
} from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/common/IconButton';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import Ring from '../../../components/common/Ring';
import { useDueLabel } from '../../../components/memory/useDueLabel.js';
import { useVersePassage } from '../../../components/memory/useVersePassage.js';
import { useVerseSource } from '../../../components/memory/useVerseSource.js';
import { MASTERED_INTERVAL, stageOf } from '../../../rules/memory/scheduler.js';

const ICONS = { new: faSeedling, growing: faBrain, mastered: faCheck };

const VerseCard = ({ verse, isChosen, onOpen, onMenu }) => {
  const { t } = useTranslation();
  const passage = useVersePassage(verse);
  const stage = stageOf(verse);
  const details = [
    stage !== 'growing' && t(`memory.stages.${stage}`),
    useDueLabel()(verse),
    useVerseSource(verse).abbreviation,
  ];

  return (
    <View className="grow p-1">
      <ListCard
        leading={
          <Ring key={verse.id} progress={verse.interval / MASTERED_INTERVAL}>
            <IconDisc icon={ICONS[stage]} size={38} />
          </Ring>
        }
        title={passage}
        chosen={isChosen}
        aria-current={isChosen}
        detail={details.filter(Boolean).join(' · ')}
        action={
          <IconButton
            kind="bare"
            icon={faEllipsisVertical}
            label={t('memory.menu', { passage })}
            onPress={() => onMenu(verse.id)}
          />
        }
        onPress={() => onOpen(verse.id)}
      />
    </View>
  );
};

export default memo(VerseCard);
