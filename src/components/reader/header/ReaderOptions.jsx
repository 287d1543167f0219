import { faHighlighter } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LINE_SPACINGS, TEXT_SIZES } from '../../../constants/reading.js';
import { ROUTES } from '../../../constants/routes.js';
import ChipGroup from '../../common/ChipGroup';
import Row from '../../common/Row';
import Sheet from '../../common/Sheet';
import StepperRow from '../../common/StepperRow';
import SwitchRow from '../../common/SwitchRow';
import { usePush } from '../../scripture/usePush.js';
import { useReaderPrefs } from '../useReaderPrefs.js';

const SWITCHES = ['redLetters', 'footnotes', 'byVerse'];

/** Has no scrim, so that each change shows in the text behind it. */
const ReaderOptions = ({ tools, onClose }) => {
  const { t } = useTranslation();
  const push = usePush();
  const [prefs, remember] = useReaderPrefs();
  const annotations = {
    icon: faHighlighter,
    label: t('bible.annotations.title'),
    onPress: () => push(ROUTES.annotations),
  };

  return (
    <Sheet clear title={t('bible.options.title')} onClose={onClose}>
      <View>
        <StepperRow
          label={t('bible.options.textSize')}
          value={prefs.textSize}
          onChange={textSize => remember({ textSize })}
          {...TEXT_SIZES}
        />
        <ChipGroup
          label={t('bible.options.spacing')}
          options={Object.keys(LINE_SPACINGS).map(value => ({
            value,
            label: t(`bible.options.${value}`),
          }))}
          value={prefs.spacing}
          onChange={spacing => remember({ spacing })}
        />
        {SWITCHES.map(name => (
          <SwitchRow
            key={name}
            label={t(`bible.options.${name}`)}
            isOn={prefs[name]}
            onChange={isOn => remember({ [name]: isOn })}
          />
        ))}
        <View className="my-1 border-t border-line" />
        {[...tools, annotations].map(({ icon, label, onPress }) => (
          <Row
            key={label}
            icon={icon}
            label={label}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ReaderOptions;
