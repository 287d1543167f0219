import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../components/common/Text';
import RequestCard from '../../../components/groups/RequestCard';
import EncryptedNote from '../../../components/vault/EncryptedNote';
import { useFormat } from '../../../context/useFormat.js';
import AnswerRow from './AnswerRow';
import CardRow from './CardRow';

const PrayRow = ({ row: { type, id, card, request }, isFirst, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();

  if (type === 'card') {
    return <CardRow card={card} {...props} />;
  }
  if (type === 'answer') {
    return <AnswerRow card={card} {...props} />;
  }
  if (type === 'request') {
    return (
      <View className="pb-2">
        <RequestCard request={request} />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 px-1 pb-2 pt-3">
      <Text variant="overline" tone="inkSoft" level={2} className="grow">
        {type === 'kind' ? t(`prayer.sections.${id}`) : format.day(id, 'month')}
      </Text>
      {isFirst && type === 'kind' && <EncryptedNote />}
      {isFirst && type !== 'kind' && (
        <Text variant="caption" tone="inkFaint">
          {t('prayer.timeline')}
        </Text>
      )}
    </View>
  );
};

export default PrayRow;
