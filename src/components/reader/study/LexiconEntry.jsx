import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePackQuery } from '../../../context/useLibrary.js';
import ErrorBanner from '../../common/ErrorBanner';
import Text from '../../common/Text';

const FIELDS = ['definition', 'origin', 'usage'];

const LexiconEntry = ({ packId, strongs, script }) => {
  const { t } = useTranslation();
  const { data: entry, error } = usePackQuery(
    packId,
    ['lexicon', strongs],
    library => library.readLexicon(strongs),
  );

  return (
    <View className="mb-3 gap-2 rounded-2xl bg-well p-4">
      <ErrorBanner error={error} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text {...script}>{entry?.lemma}</Text>
        <Text variant="caption" tone="inkSoft">
          {t('bible.study.strongs', { number: strongs })}
        </Text>
      </View>
      {FIELDS.filter(field => entry?.[field]).map(field => (
        <View key={field}>
          <Text variant="overline" tone="inkSoft">
            {t(`bible.study.${field}`)}
          </Text>
          <Text variant="scripture">{entry[field]}</Text>
        </View>
      ))}
    </View>
  );
};

export default LexiconEntry;
