import {
  faBookBible,
  faBookOpen,
  faCheck,
  faFeatherPointed,
  faHeadphones,
  faLanguage,
  faLink,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { useLayout } from '../../context/useLayout.js';
import { describeError } from '../../rules/Refusal.js';
import Bar from '../common/Bar';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import PackActions from './PackActions';
import { useSizeLabel } from './useSizeLabel.js';

const ICONS = {
  bible: faBookBible,
  commentary: faFeatherPointed,
  crossrefs: faLink,
  lexicon: faLanguage,
  narration: faHeadphones,
};

const ON_DEVICE = ['installed', 'bundled', 'outdated'];

/** A pack with its size, its state and what can be done with it. */
const PackRow = ({ pack, onRemove }) => {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const sizeLabel = useSizeLabel();
  const { progress, error } =
    useStore(useApp().library, state => state.transfers[pack.id]) ?? {};
  const isMoving = progress !== undefined;
  const isHere = ON_DEVICE.includes(pack.status);

  const details = isMoving
    ? [
        t('library.progress', {
          value: Math.floor(progress * 100),
          size: sizeLabel(pack.bytes ?? 0),
        }),
      ]
    : [
        pack.language && t(`library.languages.${pack.language}`, ''),
        pack.bytes && sizeLabel(pack.bytes),
        pack.status !== 'available' && t(`library.statuses.${pack.status}`),
      ];

  return (
    <View className="gap-2 py-2.5">
      <View className="min-h-12 flex-row items-center gap-3">
        {!isCramped && (
          <IconDisc
            size={36}
            icon={isHere ? faCheck : (ICONS[pack.kind] ?? faBookOpen)}
            tone={isHere ? 'leaf' : 'inkFaint'}
          />
        )}
        <View className="flex-1">
          <Text variant="item">{pack.title}</Text>
          <Text variant="small" tone="inkSoft">
            {details.filter(Boolean).join('\u00a0· ')}
          </Text>
        </View>
        <PackActions pack={pack} isMoving={isMoving} onRemove={onRemove} />
      </View>
      {isMoving && <Bar progress={progress} label={pack.title} />}
      {error && (
        <Text role="alert" variant="small" tone="alarm">
          {describeError(error, t)}
        </Text>
      )}
    </View>
  );
};

export default PackRow;
