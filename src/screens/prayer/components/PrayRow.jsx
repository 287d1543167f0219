import { faLock } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import RequestCard from '../../../components/groups/RequestCard';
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
      {isFirst && type === 'kind' && (
        <Icon icon={faLock} size={11} tone="inkFaint" />
      )}
      {isFirst && (
        <Text variant="caption" tone="inkFaint">
          {t(type === 'kind' ? 'vault.encrypted' : 'prayer.timeline')}
        </Text>
      )}
    </View>
  );
};

export default PrayRow;
