import { faPlus, faShuffle, faXmark } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import { promptAfter, promptOn } from '../../../rules/journal/prompts/index.js';

const PromptPicker = ({ day, value, onChange }) => {
  const { t, i18n } = useTranslation();

  if (!value) {
    return (
      <Button
        compact
        kind="secondary"
        icon={faPlus}
        label={t('journal.addPrompt')}
        onPress={() => onChange(promptOn(day, i18n.language))}
        className="max-w-full self-start"
      />
    );
  }
  return (
    <View className="rounded-2xl border border-rim bg-wash">
      <View className="flex-row items-start pl-4">
        <Text variant="section" aria-live="polite" className="flex-1 pt-3">
          {value}
        </Text>
        <IconButton
          kind="bare"
          icon={faXmark}
          label={t('journal.noPrompt')}
          onPress={() => onChange('')}
        />
      </View>
      <Button
        compact
        kind="quiet"
        icon={faShuffle}
        label={t('journal.anotherPrompt')}
        onPress={() => onChange(promptAfter(value, i18n.language))}
        className="max-w-full self-start"
      />
    </View>
  );
};

export default PromptPicker;
