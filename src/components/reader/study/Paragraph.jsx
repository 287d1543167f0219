import Text from '../../common/Text';

const KINDS = {
  section: {
    variant: 'overline',
    tone: 'leaf',
    level: 3,
    className: 'pb-1 pt-4',
  },
  heading: { variant: 'item', level: 4, className: 'pt-3' },
  quote: { variant: 'quotation', tone: 'inkSoft', className: 'py-1.5 pl-4' },
  text: { variant: 'scripture', className: 'py-1.5' },
};

/** A paragraph of a commentary or a dictionary. */
const Paragraph = ({ kind, text }) => <Text {...KINDS[kind]}>{text}</Text>;

export default Paragraph;
