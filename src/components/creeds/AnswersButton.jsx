import { faEyeSlash } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import IconButton from '../common/IconButton';

const AnswersButton = ({ isHiding, onChange }) => {
  const { t } = useTranslation();

  return (
    <IconButton
      kind={isHiding ? 'leaf' : 'paper'}
      icon={faEyeSlash}
      label={t(isHiding ? 'creeds.showAnswers' : 'creeds.hideAnswers')}
      onPress={() => onChange(!isHiding)}
    />
  );
};

export default AnswersButton;
