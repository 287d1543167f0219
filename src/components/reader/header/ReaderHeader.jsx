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
import MenuPill from '../../common/MenuPill';
import QuickClosing from '../../common/QuickClosing';
import { usePush } from '../../scripture/usePush.js';
import ChapterPicker from './ChapterPicker';
import ReaderOptions from './ReaderOptions';
import TranslationPill from './TranslationPill';

const BUTTON_WIDTH = 48;
const PILLS_WIDTH = 235;

const ReaderHeader = ({ leading, reading, panes }) => {
  const { t } = useTranslation();
  const push = usePush();
  const { fontScale } = useLayout();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const passage = useFormat().ref(reading.chapter);
  const [, book, number] = /^(.+?)(?: (\d+))?$/.exec(passage);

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
  // The tools that the header has no room for move into the options sheet.
  const room =
    panes.textFrame.width -
    PILLS_WIDTH * Math.min(fontScale, HEADER_TEXT_SCALE);
  const shown = Math.max(
    Math.floor(room / BUTTON_WIDTH) - (leading ? 2 : 1),
    0,
  );

  return (
    <View className="min-h-14 flex-row items-center">
      {leading && <View className="-ml-1 mr-1">{leading}</View>}
      <View className="flex-1 flex-row gap-1.5 pr-0.5">
        <MenuPill
          label={book}
          suffix={number}
          name={t('bible.pickPassage', { passage })}
          onPress={() => setSheet('chapter')}
        />
        <TranslationPill />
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
          onPress={() => setSheet('options')}
        />
      </View>
      <QuickClosing>
        {sheet === 'chapter' && (
          <ChapterPicker reading={reading} onClose={close} />
        )}
      </QuickClosing>
      {sheet === 'options' && (
        <ReaderOptions tools={tools.slice(shown)} onClose={close} />
      )}
    </View>
  );
};

export default ReaderHeader;
