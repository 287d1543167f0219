import { faChevronDown } from '@fortawesome/free-solid-svg-icons';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../../components/common/Chip';
import ChipStrip from '../../../components/common/ChipStrip';
import ChoiceSheet from '../../../components/common/ChoiceSheet';
import { BOOKS } from '../../../constants/canon.js';
import { useFormat } from '../../../context/useFormat.js';
import { WIDE_SCOPES, countIn } from '../../../rules/search/scopes.js';

/** Limits a search to a testament or a book, and shows how many verses each has. */
const SearchScope = ({ value, counts, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const isBook = !WIDE_SCOPES[value];

  const labelOf = scope => {
    const name = t(
      WIDE_SCOPES[scope] ? `bible.search.${scope}` : `canon.${scope}`,
    );
    return counts ? `${name} · ${format.number(countIn(scope, counts))}` : name;
  };
  const matching = BOOKS.filter(book => counts?.[book]);

  return (
    <View>
      <ChipStrip dense label={t('bible.search.scope')}>
        {Object.keys(WIDE_SCOPES).map(scope => (
          <Chip
            key={scope}
            label={labelOf(scope)}
            chosen={scope === value}
            onPress={() => onChange(scope)}
          />
        ))}
        <Chip
          icon={faChevronDown}
          label={isBook ? labelOf(value) : t('bible.search.book')}
          chosen={isBook}
          onPress={() => setIsPicking(true)}
        />
      </ChipStrip>
      {isPicking && (
        <ChoiceSheet
          title={t('bible.search.scope')}
          options={(matching.length > 0 ? matching : BOOKS).map(book => ({
            value: book,
            label: labelOf(book),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
};

export default memo(SearchScope);
