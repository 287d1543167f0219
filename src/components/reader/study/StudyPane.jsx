import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { lexiconFor } from '../../../rules/packs/studyPacks.js';
import Segments from '../../common/Segments';
import Commentary from './Commentary';
import CrossRefs from './CrossRefs';
import OriginalWords from './OriginalWords';
import VerseNotes from './VerseNotes';
import VerseStepper from './VerseStepper';

const TABS = {
  notes: VerseNotes,
  crossRefs: CrossRefs,
  commentary: Commentary,
  words: OriginalWords,
};

/** All that the library and the user have on one verse. `trailing` ends its header. */
const StudyPane = ({
  reading,
  focus: { studied, study, tab, setTab },
  trailing,
}) => {
  const { t } = useTranslation();
  const Tab = TABS[tab] ?? VerseNotes;

  return (
    <View
      role="complementary"
      aria-label={t('bible.study.pane')}
      className="flex-1"
    >
      <VerseStepper
        verse={studied}
        reading={reading}
        trailing={trailing}
        onStep={study}
      />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow"
        >
          <View className="grow px-3 pb-2 pt-1">
            <Segments
              label={t('bible.study.title')}
              options={Object.keys(TABS).map(value => ({
                value,
                label: t(
                  `bible.study.${value === 'words' ? lexiconFor(studied) : value}`,
                ),
              }))}
              value={tab}
              onChange={setTab}
            />
          </View>
        </ScrollView>
      </View>
      <Tab verse={studied} verses={reading.text?.verses} />
    </View>
  );
};

export default StudyPane;
