import {
  faCommentDots,
  faEllipsisVertical,
  faMagnifyingGlass,
} from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.js';
import { HEADER_TEXT_SCALE } from '../../../constants/tokens.js';
import { useFormat } from '../../../context/useFormat.js';
import { useLayout } from '../../../context/useLayout.js';
import IconButton from '../../common/IconButton';
import { usePush } from '../../scripture/usePush.js';
import PassagePill from './PassagePill';
import ReaderOptions from './ReaderOptions';
import TranslationPill from './TranslationPill';

const BUTTON_WIDTH = 48;
const PILLS_WIDTH = 235;
// What the two pills need beside their words.
const PILL_FRAMES = 108;
const LETTER_WIDTH = 8.5;
const CAPITAL_WIDTH = 11.5;

const ReaderHeader = ({ leading, reading, panes }) => {
  const { t } = useTranslation();
  const push = usePush();
  const { fontScale } = useLayout();
  const [hasOptions, setHasOptions] = useState(false);
  const passage = useFormat().ref(reading.chapter);

  const tools = [
    {
      icon: faCommentDots,
      label: t('bible.study.pane'),
      'aria-expanded': panes.isStudying,
      onPress: () => panes.setIsStudying(!panes.isStudying),
    },
    {
      icon: faMagnifyingGlass,
      label: t('bible.search.title'),
      onPress: () => push(ROUTES.search),
    },
  ];
  const scale = Math.min(fontScale, HEADER_TEXT_SCALE);
  const room = panes.textFrame.width - BUTTON_WIDTH * (leading ? 2 : 1);
  // The tools that the header has no room for move into the options sheet.
  const shown = Math.min(
    Math.max(Math.floor((room - PILLS_WIDTH * scale) / BUTTON_WIDTH), 0),
    tools.length,
  );
  const capitals = reading.pack?.abbreviation.length ?? 0;
  const words =
    (passage.length * LETTER_WIDTH + capitals * CAPITAL_WIDTH) * scale;
  const isTight = PILL_FRAMES + words > room - shown * BUTTON_WIDTH;

  return (
    <View className="min-h-14 flex-row items-center">
      {leading && <View className="-ml-1 mr-1">{leading}</View>}
      <View className="flex-1 flex-row gap-1.5 pr-0.5">
        <PassagePill passage={passage} reading={reading} tight={isTight} />
        <TranslationPill tight={isTight} />
      </View>
      {tools
        .slice(0, shown)
        .reverse()
        .map(tool => (
          <IconButton key={tool.label} {...tool} />
        ))}
      <View className="-ml-1 -mr-4">
        <IconButton
          kind="bare"
          icon={faEllipsisVertical}
          label={t('bible.options.title')}
          onPress={() => setHasOptions(true)}
        />
      </View>
      {hasOptions && (
        <ReaderOptions
          tools={tools.slice(shown)}
          onClose={() => setHasOptions(false)}
        />
      )}
    </View>
  );
};

export default ReaderHeader;
