import {
  faFolder,
  faHourglassHalf,
  faPlay,
  faRepeat,
  faRotateRight,
  faVolumeHigh,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../../components/VaultGate';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ChoiceRow from '../../../components/common/ChoiceRow';
import ErrorBanner from '../../../components/common/ErrorBanner';
import FeatureCard from '../../../components/common/FeatureCard';
import RowGroup from '../../../components/common/RowGroup';
import StepperRow from '../../../components/common/StepperRow';
import SwitchRow from '../../../components/common/SwitchRow';
import Text from '../../../components/common/Text';
import {
  RADIO_MAX_REPEATS,
  RADIO_PAUSE_SECONDS,
} from '../../../constants/listening.js';
import { ROUTES } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useToday } from '../../../context/useCalendar.js';
import { pickVoice, playlistOf } from '../../../rules/listening/radio.js';
import { useRadioChoices } from './useRadioChoices.js';
import { useRadioCoverage } from './useRadioCoverage.js';

const RadioSetup = ({ verses, prefs, narrations }) => {
  const { t } = useTranslation();
  const { player } = useApp();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const playlist = useMemo(
    () => playlistOf(verses, prefs, today),
    [verses, prefs, today],
  );
  const voice = pickVoice(prefs.voice, narrations, verses);
  const { playlists, voices } = useRadioChoices(verses, narrations);
  const { toDevice, leftOut } = useRadioCoverage(playlist, voice, narrations);

  const tune = choices => player.tuneRadio(choices).catch(toast.error);
  const starting = useMutation({
    mutationFn: () => player.start({ ...prefs, kind: 'radio' }),
    onSuccess: () => navigation.navigate(ROUTES.radioPlayer),
  });

  return (
    <>
      <FeatureCard className="items-start gap-1">
        <Text variant="title" tone="white" level={2}>
          {t('listening.verses', { count: playlist.length })}
        </Text>
        <Text variant="small" tone="groveMist">
          {t(
            playlist.length > 0
              ? 'listening.radio.about'
              : 'listening.radio.emptyList',
          )}
        </Text>
        <Button
          kind="white"
          icon={faPlay}
          label={t('listening.radio.start')}
          disabled={playlist.length === leftOut}
          busy={starting.isPending}
          onPress={starting.mutate}
          className="mt-3"
        />
      </FeatureCard>
      <ErrorBanner error={starting.error} />
      {leftOut > 0 && (
        <Banner text={t('listening.radio.leftOut', { count: leftOut })} />
      )}
      {toDevice > 0 && (
        <Banner
          tone="leaf"
          icon={faVolumeHigh}
          text={t('listening.radio.toDevice', { count: toDevice })}
        />
      )}
      <RowGroup>
        <ChoiceRow
          icon={faFolder}
          label={t('listening.radio.playlist')}
          options={playlists}
          value={prefs.playlist + (prefs.collection ?? '')}
          onChange={chosen =>
            tune(playlists.find(({ value }) => value === chosen).choices)
          }
        />
        <ChoiceRow
          icon={faVolumeHigh}
          label={t('listening.radio.voice')}
          options={voices}
          value={voice}
          onChange={chosen => tune({ voice: chosen })}
        />
        <ChoiceRow
          icon={faHourglassHalf}
          label={t('listening.radio.pauseLength')}
          options={[
            { value: null, label: t('listening.radio.asLongAsVerse') },
            ...RADIO_PAUSE_SECONDS.map(seconds => ({
              value: seconds,
              label: t('listening.seconds', { seconds }),
            })),
          ]}
          value={prefs.pauseSeconds}
          onChange={pauseSeconds => tune({ pauseSeconds })}
        />
        <StepperRow
          icon={faRotateRight}
          label={t('listening.radio.repeats')}
          value={prefs.repeats}
          text={`${prefs.repeats}×`}
          min={1}
          max={RADIO_MAX_REPEATS}
          onChange={repeats => tune({ repeats })}
        />
        <SwitchRow
          icon={faRepeat}
          label={t('listening.radio.loop')}
          isOn={prefs.loop}
          onChange={loop => tune({ loop })}
        />
      </RowGroup>
      {voice === 'mine' && <VaultGate inline />}
    </>
  );
};

export default RadioSetup;
