import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/useFormat.js';
import Text from '../common/Text';

/** Names the verses of a passage that its translation leaves out. */
const Omissions = ({ refs, tone = 'inkSoft' }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Text variant="small" tone={tone} numberOfLines={2}>
      {t('bible.omits', { passage: refs.map(format.ref).join(', ') })}
    </Text>
  );
};

export default Omissions;
