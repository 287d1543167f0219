import { faCheck, faUserMinus } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../../components/common/Chip';
import IconButton from '../../../components/common/IconButton';
import Initials from '../../../components/common/Initials';
import Text from '../../../components/common/Text';
import { useToday } from '../../../context/useCalendar.js';

const MemberRow = ({ member: { name, progress }, isSelf, onRemove }) => {
  const { t } = useTranslation();
  // Someone further east may already have read tomorrow.
  const hasRead = progress?.lastReadOn >= useToday();

  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <Initials name={name} size={40} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink">
          <Text variant="item">
            {isSelf ? t('plans.together.you', { name }) : name}
          </Text>
          <Text variant="small" tone="inkSoft">
            {progress
              ? t('plans.together.percent', { percent: progress.percent })
              : t('plans.together.hidden')}
          </Text>
        </View>
        {hasRead && (
          <Chip
            tone="leaf"
            icon={faCheck}
            label={t('plans.together.readToday')}
          />
        )}
      </View>
      {onRemove && (
        <View className="-mx-3">
          <IconButton
            kind="bare"
            icon={faUserMinus}
            label={t('plans.together.remove', { name })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
};

export default MemberRow;
