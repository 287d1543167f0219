import { View } from 'react-native';
import { parseRef } from '../../rules/bible/references.js';
import Card from '../common/Card';
import Screen from '../common/Screen';
import ReadingPane from './ReadingPane';
import StudyPane from './study/StudyPane';
import { usePanes } from './usePanes.js';
import { useReading } from './useReading.js';
import { useVerseFocus } from './useVerseFocus.js';

/**
 * Reads on from `start`, whose verses are marked unless the reader merely `resumes`
 * there. `onMove` hears of each new chapter or verse in view. Both are in English
 * numbering. `leading` starts the header, and `footer` is pinned under the text.
 */
const ReaderView = ({ start, resumes, leading, footer, onMove }) => {
  // The verse being read aloud, and the audio bar.
  const spoken = null;
  const bar = null;
  const reading = useReading({ start, spoken, onMove });
  const panes = usePanes();
  const focus = useVerseFocus(reading, panes);

  return (
    <Screen scrolls={false}>
      <View className="flex-1 flex-row">
        <ReadingPane
          reading={reading}
          panes={panes}
          focus={focus}
          opened={!resumes && parseRef(start).start.verse ? start : null}
          spoken={spoken}
          bar={bar}
          leading={leading}
          footer={footer}
        />
        {panes.isBeside && (
          <View className="pt-1" style={panes.paneFrame}>
            <Card large flush className="flex-1 overflow-hidden pt-2">
              <StudyPane reading={reading} focus={focus} />
            </Card>
          </View>
        )}
      </View>
    </Screen>
  );
};

export default ReaderView;
