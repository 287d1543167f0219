import { faCheck, faXmark } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import VerseText from './VerseText';

const LOOKS = {
  open: { box: 'border-edge bg-paper', tone: 'ink' },
  right: { box: 'border-leaf bg-wash', tone: 'leaf', icon: faCheck },
  wrong: { box: 'border-alarm bg-alarmWash', tone: 'alarm', icon: faXmark },
};

/** A word or a reference to choose. Once chosen, its `verdict` is right or wrong. */
const ChoiceTile = ({ label, verdict, variant = 'reading', ...props }) => {
  const { t } = useTranslation();
  const { box, tone, icon } = LOOKS[verdict || 'open'];

  return (
    <Touchable
      label={verdict ? t(`memory.verdicts.${verdict}`, { label }) : label}
      className="max-w-full rounded-2xl"
      {...props}
    >
      <View
        className={`min-h-[52px] items-center justify-center rounded-2xl border px-3 py-1 ${box}`}
      >
        <VerseText
          text={label}
          variant={variant}
          tone={tone}
          className="text-center"
        />
        {icon && (
          <View className="absolute right-1.5 top-1.5">
            <Icon icon={icon} size={10} tone={tone} />
          </View>
        )}
      </View>
    </Touchable>
  );
};

export default ChoiceTile;
