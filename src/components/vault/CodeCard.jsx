import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Text from '../common/Text';
import RecoveryCode from './RecoveryCode';

const CodeCard = ({ children }) => {
  const { t } = useTranslation();

  return (
    <Card large className="gap-3">
      <Text variant="section" level={2}>
        {t('vault.codeTitle')}
      </Text>
      <Text tone="inkSoft">{t('vault.codeText')}</Text>
      <RecoveryCode />
      <Banner text={t('vault.warning')} />
      {children}
    </Card>
  );
};

export default CodeCard;
