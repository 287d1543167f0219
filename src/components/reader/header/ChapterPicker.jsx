import { faArrowLeft } from '@fortawesome/free-solid-svg-icons';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TESTAMENTS } from '../../../constants/canon.js';
import { useLayout } from '../../../context/useLayout.js';
import Grid from '../../common/Grid';
import IconButton from '../../common/IconButton';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';
import PickerCell from './PickerCell';

const SQUARE = 56;
const SHEET_PADDING = 40;
const MOST_COLUMNS = 9;

const topWithin = (element, ancestor) =>
  element && element !== ancestor
    ? element.offsetTop + topWithin(element.offsetParent, ancestor)
    : 0;

/**
 * The books that `chapters` has and then a book's chapters, each opened at the present
 * `chapter`. `onList` hears of the chapters on show, which are none among the books.
 */
const ChapterPicker = ({ chapter, chapters, onList, onPick, onClose }) => {
  const { t } = useTranslation();
  const { width, height, isTablet } = useLayout();
  const [book, setBook] = useState(null);
  const [scroller, content, current] = [useRef(), useRef(), useRef()];
  const chaptersOf = code => chapters.filter(ref => ref.startsWith(code));
  const present = new Set(chapters.map(ref => ref.slice(0, 3)));

  const showCurrent = () => {
    const y = topWithin(current.current, content.current) - height / 3;
    if (y > 0) {
      scroller.current.scrollTo({ y, animated: false });
    }
  };
  useLayoutEffect(showCurrent, [book, height, scroller, content, current]);

  const cell = (key, isCurrent, props) => (
    <PickerCell
      key={key}
      ref={isCurrent ? current : undefined}
      isCurrent={isCurrent}
      {...props}
    />
  );

  const chapterCell = (ref, index) =>
    cell(ref, ref === chapter, {
      text: index + 1,
      label: t('bible.chapter', { number: index + 1 }),
      onPress: () => onPick(ref),
    });

  const openBook = code => {
    setBook(code);
    onList?.(code ? chaptersOf(code) : []);
  };

  const bookCell = code =>
    cell(code, chapter.startsWith(code), {
      text: t(`canon.${code}`),
      onPress: () =>
        chaptersOf(code).length > 1 ? openBook(code) : onPick(`${code}.1`),
    });

  const testament = ([name, books]) =>
    books.some(code => present.has(code)) && (
      <View key={name} className="gap-3">
        <Text variant="overline" tone="inkSoft" level={3}>
          {t(`bible.${name}`)}
        </Text>
        <Grid columns={isTablet ? 3 : 2}>
          {books.filter(code => present.has(code)).map(bookCell)}
        </Grid>
      </View>
    );

  return (
    <Sheet
      title={t(book ? `canon.${book}` : 'bible.books')}
      leading={
        book && (
          <IconButton
            kind="well"
            icon={faArrowLeft}
            label={t('bible.books')}
            onPress={() => openBook(null)}
          />
        )
      }
      scrollProps={{ ref: scroller, onContentSizeChange: showCurrent }}
      onClose={onClose}
    >
      <View ref={content} className="gap-5">
        {book ? (
          <Grid
            columns={Math.min(
              Math.floor((width - SHEET_PADDING) / SQUARE),
              MOST_COLUMNS,
            )}
          >
            {chaptersOf(book).map(chapterCell)}
          </Grid>
        ) : (
          Object.entries(TESTAMENTS).map(testament)
        )}
      </View>
    </Sheet>
  );
};

export default ChapterPicker;
