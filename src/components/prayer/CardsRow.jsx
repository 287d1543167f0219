import { faHandsPraying } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../context/useRecords.js';
import { setInList } from '../../rules/lists.js';
import { searchCards, sortBy } from '../../rules/prayer/cardRows.js';
import VaultGate from '../VaultGate';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import Finder from '../common/Finder';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import { useLinkedCards } from './useLinkedCards.js';

/** A row that names the prayer cards with these `ids`, and opens a sheet to choose them. */
const CardsRow = ({ ids, onChange }) => {
  const { t, i18n } = useTranslation();
  const cards = useRecords('prayerCards');
  const linked = useLinkedCards(ids);
  // Those chosen when the sheet opened stay at its top; null while it is closed.
  const [pinned, setPinned] = useState(null);
  const offered = useMemo(
    () =>
      pinned && [
        ...pinned,
        ...sortBy(cards ?? [], 'title', i18n.language).filter(
          ({ id, status }) =>
            status === 'active' && !pinned.some(card => card.id === id),
        ),
      ],
    [pinned, cards, i18n.language],
  );
  const close = () => setPinned(null);

  const renderRow = ({ id, title }) => (
    <CheckRow
      key={id}
      label={title}
      isOn={ids.includes(id)}
      onChange={isOn => onChange(setInList(ids, id, isOn))}
    />
  );

  return (
    <>
      <Row
        icon={faHandsPraying}
        label={t('prayer.linked.title')}
        detail={
          linked.map(card => card.title).join(', ') || t('prayer.linked.choose')
        }
        onPress={() => setPinned(linked)}
      />
      {offered && (
        <Sheet
          title={t('prayer.linked.title')}
          footer={
            <Button kind="secondary" label={t('common.done')} onPress={close} />
          }
          onClose={close}
        >
          <VaultGate inline>
            {offered.length > 0 ? (
              <Finder
                label={t('prayer.search')}
                items={offered}
                search={searchCards}
                renderRow={renderRow}
              />
            ) : (
              <Text tone="inkSoft">{t('prayer.linked.none')}</Text>
            )}
          </VaultGate>
        </Sheet>
      )}
    </>
  );
};

export default CardsRow;
