import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Words } from 'react-native';
import SectionTitle from '../../../components/common/SectionTitle';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { usePainted } from '../../../components/common/usePainted.js';
import { scriptProps } from '../../../components/scripture/scripts.js';
import { usePush } from '../../../components/scripture/usePush.js';
import { ROUTES } from '../../../constants/routes.js';
import { TYPE_SIZES } from '../../../constants/tokens.js';
import { useFormat } from '../../../context/useFormat.js';
import { markMatches } from '../../../rules/search/query.js';

const BookHeading = ({ book, count }) => {
  const { t } = useTranslation();
  const format = useFormat();
  // The first number that is formatted takes a while.
  const isPainted = usePainted(true, false);
  return (
    <SectionTitle title={t(`canon.${book}`)}>
      <Text variant="small" tone="inkSoft">
        {isPainted &&
          t('bible.search.verses', {
            count,
            number: format.number(count),
          })}
      </Text>
    </SectionTitle>
  );
};

/** A verse with its matches marked. A book's first has the `countInBook` above it. */
const FoundVerse = ({
  verse: { ref, passage, text },
  clauses,
  language,
  countInBook,
}) => {
  const format = useFormat();
  const push = usePush();

  return (
    <>
      {countInBook && (
        <BookHeading book={ref.slice(0, 3)} count={countInBook} />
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
