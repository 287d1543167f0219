import { ROUTES } from '../../constants/routes.js';
import { useFormat } from '../../context/useFormat.js';
import { useRecords } from '../../context/useRecords.js';
import { refsOverlap } from '../../rules/bible/selection.js';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { usePush } from './usePush.js';
import { usePassageNames } from './useVerseNames.js';

/** The user's notes that touch a passage, each cut to so many `lines`. */
const NoteRows = ({ passage, lines, onOpen }) => {
  const format = useFormat();
  const nameOf = usePassageNames();
  const push = usePush();

  const edit = ({ id, ref }) => {
    onOpen?.();
    push(ROUTES.noteEditor, { passage: ref, id });
  };

  return useRecords('notes')
    ?.filter(note => refsOverlap(note.ref, passage))
    .map(note => (
      <Touchable
        key={note.id}
        onPress={() => edit(note)}
        className="gap-1 rounded-2xl bg-well px-4 py-3"
      >
        <Text variant="caption" tone="inkSoft">
          {`${nameOf(note.ref)} · ${format.moment(note.updatedAt, 'withYear')}`}
        </Text>
        <Text numberOfLines={lines}>{note.body}</Text>
      </Touchable>
    ));
};

export default NoteRows;
