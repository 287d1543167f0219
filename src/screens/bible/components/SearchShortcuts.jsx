import { faBookOpen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import { usePush } from '../../../components/scripture/usePush.js';
import { ROUTES } from '../../../constants/routes.js';
import { useFormat } from '../../../context/useFormat.js';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import TermLinks from './TermLinks';

const KINDS_WITH_TERMS = ['dictionary', 'topics'];

/** What the typed text names outright: passages, and articles in the installed dictionaries. */
const SearchShortcuts = ({ text, typedRefs }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const push = usePush();
  const dictionaries = Object.values(useInstalledPacks()).filter(({ kind }) =>
    KINDS_WITH_TERMS.includes(kind),
  );

  return (
    <View className="gap-2">
      {typedRefs.map(({ ref, passage }) => (
        <ListCard
          key={ref}
          leading={<IconDisc icon={faBookOpen} />}
          title={t('bible.goTo', { passage: format.ref(ref) })}
          onPress={() => push(ROUTES.passage, { passage })}
        />
      ))}
      {dictionaries.map(pack => (
        <TermLinks key={pack.id} pack={pack} text={text} />
      ))}
    </View>
  );
};

export default SearchShortcuts;
