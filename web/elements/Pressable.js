import { drawElement } from './drawElement.js';
import { pressHandlers } from './pressHandlers.js';

// Whatever its role it is a <button>, which answers Enter and the space bar by itself.
const Pressable = props =>
  drawElement('button', props, {
    className: 'view pressable',
    disabled: props.disabled,
    ...pressHandlers(props),
  });

export default Pressable;
