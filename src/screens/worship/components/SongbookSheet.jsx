import { useTranslation } from 'react-i18next';
import PackNeeded from '../../../components/PackNeeded';
import ChoiceSheet from '../../../components/common/ChoiceSheet';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import { BIBLE_PSALMS, SONGBOOKS } from '../../../rules/worship/songs.js';

/** Picks a songbook. One that is not on this device is offered for download. */
const SongbookSheet = ({ value, onChange, onClose }) => {
  const { t } = useTranslation();
  const installed = useInstalledPacks();
  const lacking = SONGBOOKS.filter(id => id !== BIBLE_PSALMS && !installed[id]);

  return (
    <ChoiceSheet
      title={t('worship.parts.songbook')}
      options={SONGBOOKS.map(id => ({
        value: id,
        label: t(`worship.songbooks.${id}`),
        disabled: lacking.includes(id),
      }))}
      value={value}
      footer={
        lacking.length > 0 && lacking.map(id => <PackNeeded key={id} id={id} />)
      }
      onChange={onChange}
      onClose={onClose}
    />
  );
};

export default SongbookSheet;
