import {
  faCalendarWeek,
  faCircleHalfStroke,
  faGlobe,
  faListCheck,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import ChoiceRow from '../../../components/common/ChoiceRow';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import { LANGUAGE_OPTIONS } from '../../../constants/languages.js';
import { ROUTES } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../context/useFormat.js';
import { usePrefs } from '../../../context/useRecords.js';

const WEEK_STARTS = [6, 0, 1];

const PreferenceRows = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const toast = useToast();
  const { preferences, habits } = useApp();
  const { language, theme } = useStore(preferences);
  const weekStart = usePrefs('calendarPrefs')?.weekStart;
  const likeDevice = value => ({ value, label: t('settings.likeDevice') });
  const choose = name => value =>
    preferences.choose({ [name]: value }).catch(toast.error);

  return (
    <RowGroup title={t('settings.preferences')}>
      <ChoiceRow
        icon={faGlobe}
        label={t('settings.language')}
        options={[likeDevice('system'), ...LANGUAGE_OPTIONS]}
        value={language}
        onChange={choose('language')}
      />
      <ChoiceRow
        icon={faCircleHalfStroke}
        label={t('settings.theme')}
        options={[
          likeDevice('system'),
          { value: 'light', label: t('settings.light') },
          { value: 'dark', label: t('settings.dark') },
        ]}
        value={theme}
        onChange={choose('theme')}
      />
      <ChoiceRow
        icon={faCalendarWeek}
        label={t('settings.weekStart')}
        options={[
          likeDevice(null),
          ...WEEK_STARTS.map(value => ({
            value,
            label: format.weekday(value),
          })),
        ]}
        value={weekStart}
        onChange={value => habits.setWeekStart(value).catch(toast.error)}
      />
      <Row
        icon={faListCheck}
        label={t('settings.habits')}
        onPress={() => navigation.navigate(ROUTES.habitSettings)}
      />
    </RowGroup>
  );
};

export default PreferenceRows;
