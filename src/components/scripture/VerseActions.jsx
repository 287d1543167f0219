import {
  faBookOpen,
  faBrain,
  faCommentDots,
  faComments,
  faCopy,
  faPen,
  faShareNodes,
  faTableColumns,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useInstalledPacks, usePassage } from '../../context/useLibrary.js';
import { useRecords } from '../../context/useRecords.js';
import { copyText } from '../../device/clipboard';
import {
  citePassage,
  joinVerses,
  omittedVerses,
} from '../../rules/bible/quotation.js';
import { versesIn } from '../../rules/bible/references.js';
import Button from '../common/Button';
import Grid from '../common/Grid';
import { useShareText } from '../useShareText.js';
import ActionTile from './ActionTile';
import NoteRows from './NoteRows';
import Omissions from './Omissions';
import Swatches from './Swatches';
import { usePush } from './usePush.js';

/** The colour that every verse of the passage but the `omitted` has, if they agree. */
const useSharedColor = (translation, passage, omitted) => {
  const refs = new Set(versesIn(passage).filter(ref => !omitted.includes(ref)));
  const colors = (useRecords('highlights') ?? [])
    .filter(each => each.translation === translation && refs.has(each.ref))
    .map(each => each.color);
  return colors.length === refs.size && new Set(colors).size === 1
    ? colors[0]
    : null;
};

/** The verse menu's content. In the Reader, `onStudy` takes the place of opening the chapter. */
const VerseActions = ({ translation, passage, onStudy, onDone }) => {
  const { t } = useTranslation();
  const push = usePush();
  const toast = useToast();
  const shareText = useShareText();
  const { bible, memory } = useApp();
  const pack = useInstalledPacks()[translation];
  const { data: verses } = usePassage(translation, passage);
  const omitted = verses ? omittedVerses(passage, verses) : [];
  const color = useSharedColor(translation, passage, omitted);
  const lacksText = !verses?.length;

  const citation = citePassage(passage, verses, t);
  const quote = () => `${joinVerses(verses)}\n${citation} ${pack.abbreviation}`;
  const report = (work, text) =>
    work.then(() => toast.success(text), toast.error);
  const closing = act => value => {
    onDone();
    act(value);
  };
  const tile = (name, icon, act, disabled) => (
    <ActionTile
      icon={icon}
      label={t(name)}
      disabled={disabled}
      onPress={closing(act)}
    />
  );

  return (
    <>
      {omitted.length > 0 && <Omissions refs={omitted} />}
      <Swatches
        value={color}
        onChange={closing(chosen =>
          bible
            .highlight(translation, passage, chosen, omitted)
            .catch(toast.error),
        )}
      />
      <Grid columns={3}>
        {tile('bible.note', faPen, () => push(ROUTES.noteEditor, { passage }))}
        {tile('bible.memorize', faBrain, () =>
          report(
            memory.add(translation, passage),
            t('memory.added', { passage: citation }),
          ),
        )}
        {tile('bible.compare', faTableColumns, () =>
          push(ROUTES.compare, { passage }),
        )}
        {onStudy
          ? tile('bible.study.title', faCommentDots, onStudy)
          : tile('bible.readChapter', faBookOpen, () =>
              push(ROUTES.passage, { passage }),
            )}
        {tile(
          'common.copy',
          faCopy,
          () => report(copyText(quote()), t('common.copied')),
          lacksText,
        )}
        <ActionTile
          icon={faShareNodes}
          label={t('common.share')}
          disabled={lacksText}
          // iOS freezes if a sheet closes while the share sheet is over it.
          onPress={() => shareText(quote()).then(() => onDone())}
        />
      </Grid>
      <Button
        compact
        kind="quiet"
        icon={faComments}
        label={t('study.askAbout')}
        onPress={closing(() => push(ROUTES.studyThread, { passage }))}
        className="-my-2"
      />
      <NoteRows passage={passage} lines={2} onOpen={onDone} />
    </>
  );
};

export default VerseActions;
