import { memo } from 'react';
import { View } from 'react-native';
import Text from '../common/Text';
import VerseNumber from './VerseNumber';
import VerseWords from './VerseWords';

const POETRY_INDENT = 16;

/** One paragraph, line of poetry, heading or psalm title. */
const TextBlock = ({ block: { kind, level = 1, runs }, marks, onSelect }) => {
  if (kind === 'break') {
    return <View className="h-4" />;
  }
  if (kind === 'heading' || kind === 'title') {
    const text = runs[0].spans.map(span => span.text).join('');
    return kind === 'heading' ? (
      <Text variant="section" level={2} className="pb-1 pt-5">
        {text}
      </Text>
    ) : (
      <Text variant="quotation" tone="inkSoft" className="pb-3">
        {text}
      </Text>
    );
  }

  // Poetry hangs the number of a verse that starts the line in the margin.
  const hung = kind === 'poetry' && runs[0].isFirst ? runs[0] : null;
  const words = runs.map(run => (
    <VerseWords key={run.verse} run={run} marks={marks} onSelect={onSelect}>
      {run.isFirst && run !== hung && (
        <VerseNumber verse={run.verse} marks={marks} onSelect={onSelect} />
      )}
    </VerseWords>
  ));

  if (kind === 'paragraph') {
    return (
      <Text variant="reading" className="py-1.5">
        {words}
      </Text>
    );
  }
  return (
    <View className={`flex-row ${hung ? 'pt-1.5' : ''}`}>
      <Text variant="reading" className="min-w-7">
        {hung && (
          <VerseNumber verse={hung.verse} marks={marks} onSelect={onSelect} />
        )}
      </Text>
      <Text
        variant="reading"
        className="flex-1"
        style={{ paddingLeft: (level - 1) * POETRY_INDENT }}
      >
        {words}
      </Text>
    </View>
  );
};

export default memo(TextBlock);
