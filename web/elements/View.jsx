import { View as MeasuredView } from 'react-native-web';
import { drawElement } from './drawElement.js';

const View = props =>
  'onLayout' in props ? (
    <MeasuredView {...props} />
  ) : (
    drawElement('div', props, { className: 'view' })
  );

export default View;
