import {
  faRotateRight,
  faTriangleExclamation,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../rules/Refusal.js';
import Button from './Button';
import EmptyState from './EmptyState';

const ErrorState = ({ title, error, onRetry, children }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      role="alert"
      icon={faTriangleExclamation}
      tone="alarm"
      title={title ?? t('errors.title')}
      text={describeError(error, t)}
    >
      {onRetry && (
        <Button
          label={t('common.retry')}
          icon={faRotateRight}
          onPress={onRetry}
        />
      )}
      {children}
    </EmptyState>
  );
};

export default ErrorState;
