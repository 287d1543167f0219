import { faListUl } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import SongSheet from '../SongSheet';
import PsalmInTurns from './PsalmInTurns';
import Stanzas from './Stanzas';
import { useTableType } from './useTableType.js';

const SingStep = ({ order, onChooseSong }) => {
  const { t } = useTranslation();
  const variant = useTableType();
  const [isChoosing, setIsChoosing] = useState(false);
  const { song } = order;

  return (
    <>
      <Button
        compact
        kind="secondary"
        icon={faListUl}
        label={t('worship.otherSong')}
        onPress={() => setIsChoosing(true)}
        className="self-start"
      />
      <Card large className="gap-5">
        {song.stanzas ? (
          <Stanzas song={song} variant={variant} />
        ) : (
          <PsalmInTurns passage={song.ref} variant={variant} />
        )}
      </Card>
      {isChoosing && (
        <SongSheet
          order={order}
          onChange={onChooseSong}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};

export default SingStep;
