import { faBookBible, faFileImport } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '../../components/common/Field';
import Header from '../../components/common/Header';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SwitchRow from '../../components/common/SwitchRow';
import { useNumbering } from '../../components/reader/useNumbering.js';
import { LIMITS } from '../../constants/limits.js';
import { ROUTES } from '../../constants/routes.js';
import { useReadingTranslation } from '../../context/useLibrary.js';
import { parseRef } from '../../rules/bible/references.js';
import { findTypedRefs } from '../../rules/search/typedRefs.js';
import AddButton from './components/AddButton';
import FoundVerses from './components/FoundVerses';
import StarterSets from './components/StarterSets';
import TranslationRow from './components/TranslationRow';
import { useLookUp } from './components/useLookUp.js';

const isPassage = ({ ref }) => ref.includes('-') || !parseRef(ref).start.verse;

const AddVerse = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const usual = useReadingTranslation();
  const [chosen, setChosen] = useState();
  const [typed, setTyped] = useState('');
  const [apart, setApart] = useState(false);
  const translation = chosen ?? usual;
  const text = useDeferredValue(typed.trim());
  const numbering = useNumbering(translation).data;
  const items = useMemo(
    () =>
      // A book's name alone is on its way to being a reference.
      /\D\d/.test(text)
        ? findTypedRefs(text, i18n.language, numbering?.verseCounts).map(
            ref => ({ ref }),
          )
        : undefined,
    [text, i18n.language, numbering],
  );
  const found = useLookUp(items, { translation, apart, isTyped: true });

  return (
    <Screen
      column="list"
      header={<Header title={t('memory.add.title')} />}
      footer={
        items?.length > 0 && (
          <AddButton verses={found.data} onAdded={navigation.goBack} />
        )
      }
    >
      <Field
        label={t('memory.add.reference')}
        icon={faBookBible}
        hint={t('memory.add.examples')}
        error={items?.length === 0 ? t('errors.noSuchPassage') : undefined}
        autoCorrect={false}
        maxLength={LIMITS.titleCharacters}
        value={typed}
        onChangeText={setTyped}
      />
      <RowGroup>
        <TranslationRow value={translation} onChange={setChosen} />
        {items?.some(isPassage) && (
          <SwitchRow
            label={t('memory.add.apart')}
            detail={t('memory.add.apartDetail')}
            isOn={apart}
            onChange={setApart}
          />
        )}
        {!text && (
          <Row
            icon={faFileImport}
            label={t('memory.import.title')}
            onPress={() => navigation.replace(ROUTES.importVerses)}
          />
        )}
      </RowGroup>
      {text ? (
        items && <FoundVerses found={found} />
      ) : (
        <StarterSets translation={translation} onAdded={navigation.goBack} />
      )}
    </Screen>
  );
};

export default AddVerse;
