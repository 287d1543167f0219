import { useTranslation } from 'react-i18next';
import Card from '../../components/common/Card';
import FeatureCard from '../../components/common/FeatureCard';
import Text from '../../components/common/Text';
import Scripture from '../../components/scripture/Scripture';
import { FONTS } from '../../constants/tokens.js';
import DailyArticle from './components/DailyArticle';
import WordCheck from './components/WordCheck';

const SCRIPTS = {
  grc: { fontFamily: FONTS.greek, lineHeight: 44 },
  hbo: { fontFamily: FONTS.hebrew, lineHeight: 52 },
};

const Vocabulary = () => {
  const { t } = useTranslation();

  return (
    <DailyArticle habit="vocab">
      {({
        word,
        original,
        language,
        pronunciation,
        meaning,
        ref,
        note,
        check,
      }) => (
        <>
          <FeatureCard className="items-center gap-1">
            <Text variant="overline" tone="groveMist">
              {t(`readings.languages.${language}`)}
            </Text>
            {original && (
              <Text variant="display" tone="white" style={SCRIPTS[language]}>
                {original}
              </Text>
            )}
            <Text
              variant="display"
              tone="white"
              level={2}
              className="text-center"
            >
              {word}
            </Text>
            <Text tone="groveMist">
              {t('readings.sayIt', { pronunciation })}
            </Text>
          </FeatureCard>
          <Text variant="reading" lang="en" className="my-2">
            {meaning}
          </Text>
          <Card large className="gap-3">
            <Scripture passage={ref} variant="scripture" />
            <Text tone="inkSoft" lang="en">
              {note}
            </Text>
          </Card>
          <WordCheck {...check} />
        </>
      )}
    </DailyArticle>
  );
};

export default Vocabulary;
