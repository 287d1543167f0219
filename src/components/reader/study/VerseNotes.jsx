import { faPen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ROUTES } from '../../../constants/routes.js';
import { refsOverlap } from '../../../rules/bible/selection.js';
import Button from '../../common/Button';
import Text from '../../common/Text';
import NoteRows from '../../scripture/NoteRows';
import { usePush } from '../../scripture/usePush.js';
import CitingText from '../text/CitingText';

/** The translators' footnotes and the user's own notes. `verses` are those of the open chapter. */
const VerseNotes = ({ verse, verses = [] }) => {
  const { t } = useTranslation();
  const push = usePush();
  const footnotes = verses
    .filter(({ ref }) => refsOverlap(ref, verse))
    .flatMap(each => each.footnotes);

  return (
    <ScrollView contentContainerClassName="gap-2 px-5 pb-5 pt-3">
      <Text variant="overline" tone="inkSoft" level={3}>
        {t('bible.options.footnotes')}
      </Text>
      {footnotes.map(({ letter, note }) => (
        <View key={letter} className="flex-row gap-3">
          <Text variant="item" tone="leaf">
            {letter}
          </Text>
          <CitingText text={note} variant="scripture" className="flex-1" />
        </View>
      ))}
      {footnotes.length === 0 && (
        <Text tone="inkSoft">{t('bible.study.noFootnotes')}</Text>
      )}
      <Text variant="overline" tone="inkSoft" level={3} className="mt-4">
        {t('bible.study.yourNotes')}
      </Text>
      <NoteRows passage={verse} lines={12} />
      <Button
        kind="secondary"
        compact
        icon={faPen}
        label={t('bible.study.addNote')}
        onPress={() => push(ROUTES.noteEditor, { passage: verse })}
        className="self-start"
      />
    </ScrollView>
  );
};

export default VerseNotes;
