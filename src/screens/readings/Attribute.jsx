import { useTranslation } from 'react-i18next';
import Card from '../../components/common/Card';
import FeatureCard from '../../components/common/FeatureCard';
import Text from '../../components/common/Text';
import Scripture from '../../components/scripture/Scripture';
import DailyArticle from './components/DailyArticle';

const Attribute = () => {
  const { t } = useTranslation();

  return (
    <DailyArticle habit="attribute">
      {({ title, passages: [first, ...others], paragraphs, prayer }) => (
        <>
          <Text variant="title" level={2} lang="en">
            {title}
          </Text>
          <FeatureCard>
            <Scripture passage={first} variant="scripture" onGrove />
          </FeatureCard>
          {paragraphs.map(text => (
            <Text key={text} variant="reading" lang="en">
              {text}
            </Text>
          ))}
          {others.map(passage => (
            <Card key={passage} large>
              <Scripture passage={passage} variant="scripture" />
            </Card>
          ))}
          <Card large className="gap-2">
            <Text variant="overline" tone="leaf" level={2}>
              {t('readings.prayer')}
            </Text>
            <Text variant="quotation" lang="en">
              {prayer}
            </Text>
          </Card>
        </>
      )}
    </DailyArticle>
  );
};

export default Attribute;
