import { faHeadphones } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import {
  usePlayer,
  useSpokenVerse,
  useWarmPlayer,
} from '../../context/usePlayer.js';
import { chapterOf } from '../../rules/bible/references.js';
import { isActive } from '../../stores/player.js';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import PlayerPill from './PlayerPill';

/** The Reader's bar: what is playing, and a button that starts from the `passage` in view. */
const AudioBar = ({ translation, passage }) => {
  const { t } = useTranslation();
  const { player } = useApp();
  const { shadows } = useTheme();
  const format = useFormat();
  const toast = useToast();
  const isOn = usePlayer(isActive);
  const spoken = useSpokenVerse();
  const isSameText = usePlayer(
    state => state.programme?.translation === translation,
  );
  const isInView =
    Boolean(spoken) && isSameText && chapterOf(spoken) === chapterOf(passage);
  useWarmPlayer();

  return (
    <View pointerEvents="box-none" className="gap-2">
      {!isInView && (
        <Touchable
          label={t('listening.listenTo', {
            passage: format.ref(chapterOf(passage)),
          })}
          onPress={() =>
            player
              .start({ kind: 'bible', translation }, { passage })
              .catch(toast.error)
          }
          className="self-end rounded-full"
        >
          <View
            className="h-[52px] w-[52px] items-center justify-center rounded-full bg-leaf"
            style={shadows.floating}
          >
            <Icon icon={faHeadphones} size={20} tone="onFill" />
          </View>
        </Touchable>
      )}
      {isOn && <PlayerPill isInView={isInView} />}
    </View>
  );
};

export default AudioBar;
