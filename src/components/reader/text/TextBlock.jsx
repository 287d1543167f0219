import { Fragment } from 'react';
import { View, Text as Words } from 'react-native';
import Text from '../../common/Text';
import CitingText from './CitingText';
import VerseNumber from './VerseNumber';
import VerseWords from './VerseWords';

const ALIGNS = { center: 'text-center', end: 'text-right' };

/** One paragraph, line of poetry, heading or psalm title. `marks` has one for each run. */
const TextBlock = ({
  row: { kind, level = 1, align, runs },
  marks,
  look,
  taps,
}) => {
  if (runs.length === 0) {
    return <View className="h-4" />;
  }

  // Poetry hangs the number of a verse that starts the line in the margin.
  const hangs = kind === 'poetry' && runs[0].isFirst;
  const numberOf = at => (
    <VerseNumber
      verse={runs[at].verse}
      mark={marks[at]}
      look={look}
      taps={taps}
    />
  );
  const words = runs.map((run, at) => (
    <Fragment key={at}>
      {at > 0 && ' '}
      {run.isFirst && !(hangs && at === 0) && (
        // A browser would break the line after a button, and leave the number behind.
        <Words className="web:whitespace-nowrap">
          {numberOf(at)}
          {'\u202f'}
        </Words>
      )}
      <VerseWords run={run} mark={marks[at]} look={look} taps={taps} />
    </Fragment>
  ));

  switch (kind) {
    case 'heading':
      return (
        <Text
          variant={level > 1 ? 'item' : 'section'}
          level={2}
          className="pb-1 pt-4"
        >
          {words}
        </Text>
      );
    case 'parallel':
      return (
        <CitingText
          text={runs[0].spans.map(span => span.text).join('')}
          variant="small"
          tone="inkSoft"
          className="pb-1"
        />
      );
    case 'title':
      return (
        <Text
          variant="quotation"
          tone="inkSoft"
          className="pb-2 pt-1"
          {...look.titleType}
        >
          {words}
        </Text>
      );
    case 'poetry': {
      const { hanging, gutter, indented } =
        look.poetry[level - 1] ?? look.poetry.at(-1);
      const line = (className, style) => (
        <Text
          variant="reading"
          className={`${className} ${ALIGNS[align] ?? hanging}`}
          {...look.type}
          style={style}
        >
          {words}
        </Text>
      );
      if (!hangs) {
        return line('', indented);
      }
      return (
        <View
          className={`items-baseline pt-1 ${look.isRtl ? 'flex-row-reverse' : 'flex-row'}`}
        >
          <View
            className={look.isRtl ? 'items-end' : 'items-start'}
            style={gutter}
          >
            {numberOf(0)}
          </View>
          {line('flex-1', look.type.style)}
        </View>
      );
    }
    default:
      return (
        <Text
          variant="reading"
          className={`py-1.5 ${ALIGNS[align] ?? ''}`}
          {...look.type}
        >
          {words}
        </Text>
      );
  }
};

export default TextBlock;
