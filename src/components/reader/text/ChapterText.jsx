import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../context/useFormat.js';
import { verseWithin } from '../../../rules/bible/selection.js';
import Text from '../../common/Text';
import ChapterEnd from './ChapterEnd';
import TextRow from './TextRow';
import { useChapterScroll } from './useChapterScroll.js';
import { useLook } from './useLook.js';
import { useMarks } from './useMarks.js';
import { useRowsToDraw } from './useRowsToDraw.js';

// Rows are drawn again only when their marks change, so they get handlers that never do.
const useTaps = (focus, verses) => {
  const latest = useRef({ focus, verses });
  useEffect(() => {
    latest.current = { focus, verses };
  });
  return useMemo(
    () => ({
      verse: ({ ref }) => latest.current.focus.tap(ref),
      footnote: note => {
        const { ref } = latest.current.verses.find(({ footnotes }) =>
          footnotes.includes(note),
        );
        latest.current.focus.study(ref, 'notes');
      },
    }),
    [],
  );
};

const ChapterText = ({
  reading,
  focus,
  annotations,
  underlined,
  opened,
  spoken,
  frame,
  width,
  footer,
  onTuck,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { verses } = reading.text;
  const look = useLook(reading.pack);
  const taps = useTaps(focus, verses);
  const verseOf = ref => ref && verseWithin(ref, verses);

  // An opened passage stands out from its chapter until the reader scrolls on.
  const [dims, setDims] = useState(() => Boolean(verseOf(opened)));
  const markOf = useMarks({
    ...annotations,
    underlined,
    opened,
    spoken,
    dims,
  });
  const drawn = useRowsToDraw(reading, look, {
    width,
    top: frame.paddingTop,
  });
  const scroll = useChapterScroll({
    reading,
    drawn,
    look,
    frame,
    width,
    onReadOn: () => {
      setDims(false);
      focus.followScroll();
    },
    onHandScroll: onTuck,
  });
  const { rows, first, end, hasEnd, isWhole } = drawn;
  const { rowRef } = scroll;

  const show = useEffectEvent(
    (ref, how) => verseOf(ref) && scroll[how](verseOf(ref)),
  );
  useEffect(() => {
    show(isWhole && focus.chosen, 'reveal');
  }, [isWhole, focus.chosen, frame.paddingBottom]);
  useEffect(() => {
    show(isWhole && spoken, 'follow');
  }, [isWhole, spoken]);

  const sayIfOmitted = useEffectEvent(() => {
    if (opened && reading.visit === 0 && !verseOf(opened)) {
      toast.show({
        kind: 'info',
        text: t('bible.omits', { passage: format.ref(opened) }),
        stays: true,
      });
      return toast.hide;
    }
  });
  useEffect(() => sayIfOmitted(), []);

  const lines = useMemo(
    () =>
      rows
        .slice(first, end)
        .map((row, step) => (
          <TextRow
            key={first + step}
            row={row}
            marks={row.runs.map(run => markOf(run.verse))}
            look={look}
            taps={taps}
            rowRef={rowRef}
          />
        )),
    [rows, first, end, markOf, look, taps, rowRef],
  );

  return (
    <ScrollView
      testID="chapter"
      className="web:[touch-action:pan-y] web:[overflow-anchor:none]"
      contentContainerStyle={frame}
      {...scroll.props}
    >
      <View collapsable={false}>
        {first === 0 && (
          <Text
            variant="title"
            level={1}
            className={`pb-1 pt-2 ${look.isRtl ? 'text-right' : ''}`}
          >
            {format.ref(reading.chapter)}
          </Text>
        )}
        {lines}
        {hasEnd && (
          <>
            <ChapterEnd reading={reading} />
            {footer && <View className="gap-1 pt-4">{footer}</View>}
          </>
        )}
      </View>
    </ScrollView>
  );
};

export default ChapterText;
