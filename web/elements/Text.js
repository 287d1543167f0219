import { createContext, createElement, useContext } from 'react';
import { drawElement } from './drawElement.js';
import { pressHandlers } from './pressHandlers.js';

const InTextContext = createContext(false);

const SELECTION = { true: ' selectable', false: ' unselectable' };

const directionOf = (lang, isInText) => {
  if (lang === 'he') {
    return 'rtl';
  }
  return lang || isInText ? undefined : 'auto';
};

const clickOnEnter = ({ key, currentTarget }) =>
  key === 'Enter' && currentTarget.click();

const Text = props => {
  const isInText = useContext(InTextContext);
  const { children, lang, numberOfLines, onPress, role, selectable } = props;
  const dom = {
    className: `text${SELECTION[selectable] ?? ''}`,
    dir: directionOf(lang, isInText),
  };
  let shown = props;

  if (onPress) {
    Object.assign(dom, pressHandlers(props));
    dom.className += ' pressable';
  }
  if (role === 'link') {
    Object.assign(dom, { tabIndex: 0, onKeyDown: clickOnEnter });
  }
  if (numberOfLines === 1) {
    dom.className += ' one-line';
  } else if (numberOfLines) {
    dom.className += ' few-lines';
    shown = {
      ...props,
      style: [props.style, { WebkitLineClamp: numberOfLines }],
    };
  }

  if (!isInText && typeof children === 'object') {
    shown = {
      ...shown,
      children: createElement(InTextContext, { value: true }, children),
    };
  }
  return drawElement(isInText ? 'span' : 'div', shown, dom);
};

export default Text;
