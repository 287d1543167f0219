import { faArrowLeft } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Grid from '../common/Grid';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import {
  NEW_TESTAMENT,
  OLD_TESTAMENT,
  VERSE_COUNTS,
} from '../../constants/canon.js';
import { parseRef } from '../../rules/bible/references.js';

const TESTAMENTS = { oldTestament: OLD_TESTAMENT, newTestament: NEW_TESTAMENT };

const Cell = ({ text, isCurrent, ...props }) => (
  <Touchable
    aria-current={isCurrent}
    className={`grow justify-center rounded-xl px-2 ${isCurrent ? 'bg-leaf' : 'bg-well'}`}
    {...props}
  >
    <Text
      variant="label"
      tone={isCurrent ? 'onFill' : 'ink'}
      className="text-center"
    >
      {text}
    </Text>
  </Touchable>
);

const ChapterPicker = ({ chapter, onPick, onClose }) => {
  const { t } = useTranslation();
  const current = parseRef(chapter).start;
  const [book, setBook] = useState(null);

  const pick = ref => {
    onClose();
    onPick(ref);
  };

  return (
    <Sheet
      title={t(book ? `canon.${book}` : 'bible.books')}
      leading={
        book && (
          <IconButton
            kind="well"
            icon={faArrowLeft}
            label={t('bible.books')}
            onPress={() => setBook(null)}
          />
        )
      }
      onClose={onClose}
    >
      {book ? (
        <Grid columns={5}>
          {VERSE_COUNTS[book].map((_, index) => {
            const ref = `${book}.${index + 1}`;
            return (
              <Cell
                key={ref}
                text={index + 1}
                label={t('bible.chapter', { number: index + 1 })}
                isCurrent={ref === chapter}
                onPress={() => pick(ref)}
              />
            );
          })}
        </Grid>
      ) : (
        Object.entries(TESTAMENTS).map(([name, books]) => (
          <View key={name} className="gap-3">
            <Text variant="overline" tone="inkSoft" level={3}>
              {t(`bible.${name}`)}
            </Text>
            <Grid columns={2}>
              {books.map(code => (
                <Cell
                  key={code}
                  text={t(`canon.${code}`)}
                  isCurrent={code === current.book}
                  onPress={() =>
                    VERSE_COUNTS[code].length > 1
                      ? setBook(code)
                      : pick(`${code}.1`)
                  }
                />
              ))}
            </Grid>
          </View>
        ))
      )}
    </Sheet>
  );
};

export default ChapterPicker;
