import { useLayout } from '../../context/useLayout.js';
import Card from './Card';
import IconDisc from './IconDisc';
import Text from './Text';

/** What stands in for content. Its children are the buttons that lead on. */
const EmptyState = ({ icon, tone, title, text, children, ...props }) => (
  <Card large className="items-center gap-3 py-8" {...props}>
    <IconDisc icon={icon} size={useLayout().isShort ? 48 : 96} tone={tone} />
    <Text variant="section" level={2} className="mt-1 text-center">
      {title}
    </Text>
    <Text tone="inkSoft" className="max-w-sm text-center">
      {text}
    </Text>
    {children}
  </Card>
);

export default EmptyState;
