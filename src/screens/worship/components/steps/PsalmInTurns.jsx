import { useTranslation } from 'react-i18next';
import RetryBanner from '../../../../components/common/RetryBanner';
import Text from '../../../../components/common/Text';
import { scriptProps } from '../../../../components/scripture/scripts.js';
import { TYPE_SIZES } from '../../../../constants/tokens.js';
import { useFormat } from '../../../../context/useFormat.js';
import {
  useInstalledPacks,
  usePassage,
  useReadingTranslation,
} from '../../../../context/useLibrary.js';
import SongLines from './SongLines';

/** A psalm from the Bible, with its verses shared between the leader and everyone. */
const PsalmInTurns = ({ passage, variant }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const translation = useReadingTranslation();
  const language = useInstalledPacks()[translation]?.language;
  const { data: verses, error, refetch } = usePassage(translation, passage);

  return (
    <>
      <Text variant="title" level={2}>
        {format.ref(passage)}
      </Text>
      <RetryBanner error={error} onRetry={refetch} />
      {verses?.map(({ ref, text }, index) => (
        <SongLines
          key={ref}
          isResponse={index % 2 === 1}
          label={t(index % 2 === 1 ? 'worship.everyone' : 'worship.leader')}
          text={text}
          variant={variant}
          {...scriptProps(language, TYPE_SIZES[variant])}
        />
      ))}
    </>
  );
};

export default PsalmInTurns;
