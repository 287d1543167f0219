import { View } from 'react-native';
import { useSpokenVerse } from '../../context/usePlayer.js';
import { parseRef } from '../../rules/bible/references.js';
import Card from '../common/Card';
import Screen from '../common/Screen';
import AudioBar from '../listening/AudioBar';
import ReadingPane from './ReadingPane';
import StudyPane from './study/StudyPane';
import { usePanes } from './usePanes.js';
import { useReading } from './useReading.js';
import { useVerseFocus } from './useVerseFocus.js';

/**
 * Reads on from `start`, whose verses are marked unless the reader merely `resumes`
 * there. `onMove` hears of each new chapter or verse in view. Both are in English
 * numbering. `leading` starts the header, and `footer` is pinned under the text.
 * `study` names a tab of the study pane to open with.
 */
const ReaderView = ({ start, resumes, study, leading, footer, onMove }) => {
  const spoken = useSpokenVerse();
  const reading = useReading({ start, spoken, onMove });
  const panes = usePanes(Boolean(study));
  const focus = useVerseFocus(reading, panes, study);

  return (
    <Screen scrolls={false}>
      <View className="flex-1 flex-row">
        <ReadingPane
          reading={reading}
          panes={panes}
          focus={focus}
          opened={!resumes && parseRef(start).start.verse ? start : null}
          spoken={spoken}
          bar={
            reading.text?.verses.length > 0 && (
              <AudioBar
                translation={reading.translation}
                passage={reading.place}
              />
            )
          }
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
