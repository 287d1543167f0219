import {
  faAlignLeft,
  faCircleCheck,
  faVolumeXmark,
} from '@fortawesome/free-solid-svg-icons';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorState from '../../components/common/ErrorState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import { usePackQuery } from '../../context/useLibrary.js';
import { usePlayer } from '../../context/usePlayer.js';
import { DEVOTIONAL_PACK } from '../../stores/readings.js';
import FullText from './components/FullText';
import SkyHeading from './components/SkyHeading';
import SkyNote from './components/SkyNote';
import SkyPlayer from './components/SkyPlayer';
import SpokenWords from './components/SpokenWords';

const NOTES = {
  finished: { icon: faCircleCheck, key: 'listening.devotionalDone' },
  voiceless: { icon: faVolumeXmark, key: 'listening.readingPace' },
};

const noteOf = ({ status, item }) =>
  (status === 'ended' && NOTES.finished) ||
  (item?.kind === 'reading' && NOTES.voiceless);

const plays = ({ programme }, date, part) =>
  programme?.date === date && programme.part === part;

const DevotionalListen = ({ route }) => {
  const { date, part } = route.params;
  const { t } = useTranslation();
  const { player } = useApp();
  const format = useFormat();
  const toast = useToast();
  const isOn = usePlayer(state => plays(state, date, part));
  const note = usePlayer(noteOf);
  const [isTextOpen, setIsTextOpen] = useState(false);
  const {
    data: reading,
    error,
    refetch,
  } = usePackQuery(DEVOTIONAL_PACK, ['listen', date, part], () =>
    player.open({ kind: 'devotional', date, part }),
  );

  const isReady = Boolean(reading);
  useEffect(() => {
    if (isReady) {
      (plays(player.getState(), date, part)
        ? player.resume()
        : player.start({ kind: 'devotional', date, part })
      ).catch(toast.error);
    }
  }, [isReady, player, date, part, toast]);

  if (error) {
    return (
      <Screen
        column="form"
        header={<Header closes title={t('listening.listen')} />}
      >
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <SkyPlayer
      title={
        reading
          ? `${t(`readings.${part}`)} · ${format.day(date)}`
          : t('listening.listen')
      }
      subtitle={reading?.subtitle}
      isOn={isOn && isReady}
      horizon={isOn && note && <SkyNote icon={note.icon} text={t(note.key)} />}
      action={{
        icon: faAlignLeft,
        label: t('listening.fullText'),
        onPress: () => setIsTextOpen(true),
      }}
    >
      {reading && <SkyHeading>{format.ref(reading.ref)}</SkyHeading>}
      {reading && isOn && <SpokenWords items={reading.items} />}
      {isTextOpen && (
        <FullText reading={reading} onClose={() => setIsTextOpen(false)} />
      )}
    </SkyPlayer>
  );
};

export default DevotionalListen;
