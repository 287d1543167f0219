import { createElement } from 'react';
import { unstable_createElement as createStyled } from 'react-native-web';

const TAGS = {
  button: 'button',
  list: 'ul',
  listitem: 'li',
  main: 'main',
  navigation: 'nav',
};
// The other props are for phones.
const SAME_IN_DOM =
  /^(children$|role$|aria-|ref$|id$|lang$|tabIndex$|on(Blur|Focus|Key|Pointer|Touch))/;

const tagOf = ({ role, 'aria-level': level = 1 }) =>
  role === 'heading' ? `h${level}` : TAGS[role];

const converted = new WeakMap();

const toDomStyle = style => {
  if (!converted.has(style)) {
    converted.set(style, createStyled('div', { style }).props);
  }
  return converted.get(style);
};

/** The element for a View's, Text's or Pressable's `props`. `dom` is what that part adds. */
export const drawElement = (tag, props, dom) => {
  for (const name in props) {
    if (props[name] !== undefined && SAME_IN_DOM.test(name)) {
      dom[name] = props[name];
    }
  }
  const { className, pointerEvents, style, testID } = props;
  if (className) {
    dom.className += ` ${className}`;
  }
  if (pointerEvents) {
    dom.className += ` events-${pointerEvents}`;
  }
  if (style) {
    const styled = toDomStyle(style);
    dom.style = styled.style;
    dom.className += ` ${styled.className ?? ''}`;
  }
  if (testID) {
    dom['data-testid'] = testID;
  }
  return createElement(tagOf(props) ?? tag, dom);
};
