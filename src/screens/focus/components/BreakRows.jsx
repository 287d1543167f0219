import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChipGroup from '../../../components/common/ChipGroup';
import RowGroup from '../../../components/common/RowGroup';
import StepperRow from '../../../components/common/StepperRow';
import { BREAK_MINUTES } from '../../../constants/focus.js';

const BreakRows = ({ values, onChange }) => {
  const { t } = useTranslation();

  return (
    <RowGroup title={t('focus.breaks')}>
      <StepperRow
        label={t('focus.breakLength')}
        value={values.breakMinutes}
        {...BREAK_MINUTES}
        onChange={breakMinutes => onChange({ breakMinutes })}
      />
      <View className="pb-2 pt-4">
        <ChipGroup
          label={t('focus.earnBy')}
          options={['prayer', 'verse'].map(value => ({
            value,
            label: t(`focus.methods.${value}`),
          }))}
          value={values.earnMethod}
          onChange={earnMethod => onChange({ earnMethod })}
        />
      </View>
    </RowGroup>
  );
};

export default BreakRows;
