import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Words } from 'react-native';
import SectionTitle from '../../../components/common/SectionTitle';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { scriptProps } from '../../../components/scripture/scripts.js';
import { usePush } from '../../../components/scripture/usePush.js';
import { ROUTES } from '../../../constants/routes.js';
import { TYPE_SIZES } from '../../../constants/tokens.js';
import { useFormat } from '../../../context/useFormat.js';
import { markMatches } from '../../../rules/search/query.js';

/** A verse with its matches marked. A book's first has the `countInBook` above it. */
const FoundVerse = ({
  verse: { ref, passage, text },
  clauses,
  language,
  countInBook,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const push = usePush();

  return (
    <>
      {countInBook && (
        <SectionTitle title={t(`canon.${ref.slice(0, 3)}`)}>
          <Text variant="small" tone="inkSoft">
            {t('bible.search.verses', {
              count: countInBook,
              number: format.number(countInBook),
            })}
          </Text>
        </SectionTitle>
      )}
      <Touchable
        onPress={() => push(ROUTES.passage, { passage })}
        className="gap-1 border-b border-line py-3"
      >
        <Text variant="label" tone="leaf">
          {format.ref(ref)}
        </Text>
        <Text variant="scripture" {...scriptProps(language, TYPE_SIZES.body)}>
          {markMatches(text, clauses, language).map((piece, at) =>
            piece.isMatch ? (
              <Words key={at} className="rounded bg-gold">
                {piece.text}
              </Words>
            ) : (
              piece.text
            ),
          )}
        </Text>
      </Touchable>
    </>
  );
};

export default memo(FoundVerse);
