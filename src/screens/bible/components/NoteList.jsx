import { faNoteSticky } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import ListCard from '../../../components/common/ListCard';
import SearchField from '../../../components/common/SearchField';
import Text from '../../../components/common/Text';
import { usePush } from '../../../components/scripture/usePush.js';
import { usePassageNames } from '../../../components/scripture/useVerseNames.js';
import { ROUTES } from '../../../constants/routes.js';
import { useFormat } from '../../../context/useFormat.js';
import { useRecords } from '../../../context/useRecords.js';
import { foldWord } from '../../../rules/search/words.js';
import ColumnList from './ColumnList';

/** Every note, the latest first. */
const NoteList = () => {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const format = useFormat();
  const nameOf = usePassageNames();
  const push = usePush();
  const records = useRecords('notes');
  const [text, setText] = useState('');
  const notes = useMemo(
    () =>
      records
        ?.map(note => ({
          ...note,
          folded: foldWord(`${nameOf(note.ref)} ${note.body}`, language),
        }))
        .sort((a, b) => new Date(b.updatedAt) - new Date(a.updatedAt)),
    [records, nameOf, language],
  );
  const wanted = foldWord(text, language).split(' ');

  const renderNote = ({ item: { id, ref, body, updatedAt } }) => (
    <View className="pb-2">
      <ListCard
        title={nameOf(ref)}
        detail={body}
        detailLines={3}
        trailing={
          <Text variant="caption" tone="inkSoft">
            {format.moment(updatedAt, 'withYear')}
          </Text>
        }
        onPress={() => push(ROUTES.noteEditor, { passage: ref, id })}
      />
    </View>
  );

  return (
    notes && (
      <ColumnList
        data={notes.filter(({ folded }) =>
          wanted.every(word => folded.includes(word)),
        )}
        keyExtractor={note => note.id}
        renderItem={renderNote}
        ListHeaderComponent={
          <View className="pb-3 pt-2">
            {notes.length > 0 && (
              <SearchField
                label={t('bible.annotations.searchNotes')}
                value={text}
                onChangeText={setText}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={faNoteSticky}
            title={t('bible.annotations.noNotes')}
            text={t('bible.annotations.howToNote')}
          />
        }
      />
    )
  );
};

export default NoteList;
