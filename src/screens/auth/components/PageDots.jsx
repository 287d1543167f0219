import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Touchable from '../../../components/common/Touchable';

const PageDots = ({ count, page, onChange }) => {
  const { t } = useTranslation();

  return (
    <View role="tablist" className="flex-row justify-center">
      {Array.from({ length: count }, (_, index) => (
        <Touchable
          key={index}
          role="tab"
          aria-selected={index === page}
          label={t('common.step', { step: index + 1, steps: count })}
          onPress={() => onChange(index)}
          className="items-center justify-center rounded-full"
        >
          <View
            className={`h-2.5 rounded-full bg-white ${index === page ? 'w-8' : 'w-2.5 opacity-50'}`}
          />
        </Touchable>
      ))}
    </View>
  );
};

export default PageDots;
