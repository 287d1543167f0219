import { faCheck } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HIGHLIGHT_COLORS } from '../../constants/tokens.js';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout.js';
import Grid from '../common/Grid';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** The five highlight colours. Pressing the chosen one gives null. */
const Swatches = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCramped } = useLayout();

  return (
    <View role="group" aria-label={t('bible.highlight')}>
      <Grid fixed columns={isCramped ? 3 : HIGHLIGHT_COLORS.length} gap={0}>
        {HIGHLIGHT_COLORS.map(color => (
          <Touchable
            key={color}
            role="checkbox"
            aria-checked={color === value}
            onPress={() => onChange(color === value ? null : color)}
            className="items-center gap-1 rounded-xl"
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full border border-edge"
              style={{ backgroundColor: colors[color] }}
            >
              {color === value && <Icon icon={faCheck} size={14} />}
            </View>
            <Text variant="caption" tone="inkSoft">
              {t(`bible.colors.${color}`)}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </View>
  );
};

export default Swatches;
