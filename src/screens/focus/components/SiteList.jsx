import { faGlobe, faPlus, faXmark } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../../components/common/Chip';
import Field from '../../../components/common/Field';
import IconButton from '../../../components/common/IconButton';
import { describeError } from '../../../rules/Refusal.js';
import { describeDomain } from '../../../rules/focus/domains.js';

const SiteList = ({ domains, typed, onType, onAdd, onChange }) => {
  const { t } = useTranslation();

  return (
    <View className="gap-1 py-4">
      <Field
        label={t('focus.sites')}
        icon={faGlobe}
        placeholder="example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={typed.text}
        error={typed.error && describeError(typed.error, t)}
        onChangeText={onType}
        onSubmitEditing={onAdd}
        trailing={
          <IconButton
            kind="well"
            icon={faPlus}
            label={t('focus.addSite')}
            disabled={!typed.text}
            onPress={onAdd}
          />
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        {domains.map(domain => (
          <Chip
            key={domain}
            tone="leaf"
            icon={faXmark}
            label={describeDomain(domain)}
            name={t('focus.removeSite', { site: describeDomain(domain) })}
            onPress={() => onChange(domains.filter(other => other !== domain))}
          />
        ))}
      </View>
    </View>
  );
};

export default SiteList;
