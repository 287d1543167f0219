import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RowGroup from '../../../components/common/RowGroup';
import Text from '../../../components/common/Text';

// Packs state their licence in English: a few set phrases round a licence's name.
const TERMS = {
  publicDomain: 'Public domain',
  inUnitedStates: 'in the United States',
  edition: 'edition',
  markup: 'markup',
  morphology: 'lemmas and morphology',
  byPermission: 'Used by permission',
};

const wordLicence = (licence, t) =>
  Object.entries(TERMS).reduce(
    (text, [term, english]) =>
      text?.replace(english, t(`library.licenceTerms.${term}`)),
    licence,
  );

const CreditGroup = ({ title, credits }) => {
  const { t } = useTranslation();

  return (
    <RowGroup title={title}>
      {credits.map(credit => (
        // Focusable, so that a keyboard can scroll a page that has no controls.
        <View
          key={credit.title}
          accessible
          tabIndex={0}
          className="gap-0.5 py-3"
        >
          <Text variant="item">{credit.title}</Text>
          <Text variant="label" tone="leaf">
            {wordLicence(credit.licence, t)}
          </Text>
          <Text variant="small" tone="inkSoft" selectable>
            {credit.attribution}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
};

export default CreditGroup;
