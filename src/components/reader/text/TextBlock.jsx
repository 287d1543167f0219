import { Fragment } from 'react';
import { View, Text as Words } from 'react-native';
import Text from '../../common/Text';
import CitingText from './CitingText';
import VerseNumber from './VerseNumber';
import VerseWords from './VerseWords';

const ALIGNS = { center: 'text-center', end: 'text-right' };

/** One paragraph, line of poetry, heading or psalm title. `marks` has one for each run. */
const TextBlock = ({
  row: { kind, level = 1, align, goesOn, runs },
  hangs,
  marks,
  look,
  taps,
}) => {
  if (runs.length === 0) {
    return <View className="h-4" />;
  }

  const numberOf = (at, gutter) => (
    <VerseNumber
      verse={runs[at].verse}
      mark={marks[at]}
      gutter={gutter}
      look={look}
      taps={taps}
    />
  );
  const words = runs.map((run, at) => (
    <Fragment key={at}>
      {at > 0 && ' '}
      {run.titleNumber && (
        <Words className="font-uiBold text-inkSoft" style={look.smallType}>
          {`\u202f${run.titleNumber}\u202f\u202f`}
        </Words>
      )}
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
      return (
        <>
          {hangs && numberOf(0, gutter)}
          <Text
            variant="chapter"
            className={`web:static ${hangs ? 'flex-1' : ''} ${ALIGNS[align] ?? hanging}`}
            {...look.type}
            style={hangs ? look.type.style : indented}
          >
            {words}
          </Text>
        </>
      );
    }
    default:
      return (
        <Text
          variant="chapter"
          className={`${goesOn ? '-mt-1.5' : 'pt-1.5'} pb-1.5 web:static ${ALIGNS[align] ?? ''}`}
          {...look.type}
        >
          {words}
        </Text>
      );
  }
};

export default TextBlock;
