import { faFolder } from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/common/Chip';
import ChipStrip from '../../../components/common/ChipStrip';

/** Narrows the list to a status or a collection. */
const Shelves = ({ collections, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <ChipStrip label={t('memory.shelves.label')}>
      {['all', 'due', 'mastered'].map(status => (
        <Chip
          key={status}
          label={t(`memory.shelves.${status}`)}
          chosen={value.status === status}
          onPress={() => onChange({ status })}
        />
      ))}
      {collections.map(collection => (
        <Chip
          key={collection}
          icon={faFolder}
          label={collection}
          chosen={value.collection === collection}
          onPress={() => onChange({ collection })}
        />
      ))}
    </ChipStrip>
  );
};

export default memo(Shelves);
