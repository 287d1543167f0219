import { faArrowUp } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import * as z from 'zod';
import ErrorBanner from '../../../components/common/ErrorBanner';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import { STUDY_LIMITS } from '../../../constants/study.js';
import { useTheme } from '../../../context/ThemeContext';
import { useDraft } from '../../../context/useDraft.js';
import { useForm } from '../../../context/useForm.js';
import { questionField } from '../../../rules/api/study.js';

const schema = z.object({ question: questionField });
const CHARACTERS_IN_A_LINE = 26;
const MOST_LINES = 4;

/** The field for the next question, which cannot be sent while one `isWaiting`. */
const Composer = ({ threadId = 'new', isWaiting, onAsk }) => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const form = useForm({
    schema,
    initialValues: { question: '' },
    onSubmit: async ({ question }) => {
      await onAsk(question);
      form.resetForm();
      await draft.discard();
    },
  });
  const draft = useDraft(`study/${threadId}`, form);
  const { value, onChangeText } = form.field('question');
  const isTooLong = value.trim().length > STUDY_LIMITS.questionCharacters;
  const canSend =
    Boolean(value.trim()) && !isTooLong && !isWaiting && !form.isSubmitting;
  const send = () => canSend && form.submitForm();

  // Only a browser reports Shift. There Enter sends, and Shift+Enter starts a line.
  const sendOnEnter = event => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault();
      send();
    }
  };

  return (
    <>
      <ErrorBanner error={form.status} />
      {isTooLong && (
        <Text variant="small" tone="alarm" role="alert">
          {t('study.tooLong', { most: STUDY_LIMITS.questionCharacters })}
        </Text>
      )}
      <View className="flex-row items-end rounded-[26px] border border-edge bg-paper p-px pl-5 web:focus-within:border-leaf">
        <TextInput
          multiline
          rows={Math.min(
            1 + Math.floor(value.length / CHARACTERS_IN_A_LINE),
            MOST_LINES,
          )}
          aria-label={t('study.question')}
          placeholder={t('study.question')}
          placeholderTextColor={colors.inkFaint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          className="min-w-0 flex-1 px-0 py-3 font-ui text-[16px] leading-6 text-ink web:text-[medium] web:leading-normal"
          value={value}
          onChangeText={onChangeText}
          onKeyPress={sendOnEnter}
        />
        <IconButton
          kind="leaf"
          icon={faArrowUp}
          label={t('study.send')}
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </>
  );
};

export default Composer;
