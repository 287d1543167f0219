import { useTranslation } from 'react-i18next';
import { describeError } from '../../rules/Refusal.js';
import Banner from './Banner';

/** Says why a form was refused. Shows nothing without an error. */
const ErrorBanner = ({ error }) => {
  const { t } = useTranslation();
  return error ? <Banner tone="alarm" text={describeError(error, t)} /> : null;
};

export default ErrorBanner;
