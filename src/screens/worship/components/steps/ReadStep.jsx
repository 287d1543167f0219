import Card from '../../../../components/common/Card';
import Scripture from '../../../../components/scripture/Scripture';
import { useTableType } from './useTableType.js';

const ReadStep = ({ order }) => (
  <Card large>
    <Scripture passage={order.passage} variant={useTableType()} />
  </Card>
);

export default ReadStep;
