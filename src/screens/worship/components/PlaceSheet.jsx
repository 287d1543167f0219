import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Finder from '../../../components/common/Finder';
import Row from '../../../components/common/Row';
import Sheet from '../../../components/common/Sheet';
import Tick from '../../../components/common/Tick';
import { searchBy } from '../../../rules/searchBy.js';

/** Picks one of a long list's `items` by its `ref`. The list starts at the present one. */
const PlaceSheet = ({ title, items, value, labelOf, onChange, onClose }) => {
  const { t } = useTranslation();
  const [search] = useState(() => searchBy(labelOf));
  const index = items.findIndex(item => item.ref === value);

  const renderRow = item => (
    <Row
      key={item.ref}
      aria-current={item.ref === value}
      label={labelOf(item)}
      trailing={<Tick isOn={item.ref === value} />}
      onPress={() => {
        onClose();
        onChange(item.ref);
      }}
    />
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <Finder
        label={t('common.search')}
        items={[...items.slice(index), ...items.slice(0, index)]}
        search={search}
        renderRow={renderRow}
      />
    </Sheet>
  );
};

export default PlaceSheet;
