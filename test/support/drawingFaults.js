import { setTimeout as sleep } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { APP_SCHEME } from '../../src/rules/inviteLinks.js';
import { renderApp } from './renderApp';

const nodesIn = (node, parent) =>
  [node ?? []]
    .flat()
    .flatMap(child => [
      { child, parent },
      ...nodesIn(child.children, child.type),
    ]);

/** Waits until the screen has stopped filling, and gives all that it drew. */
export const whenDrawn = async (before = []) => {
  await act(() => sleep(20));
  const nodes = nodesIn(screen.toJSON());
  return nodes.length === before.length ? nodes : whenDrawn(nodes);
};

/** Starts the app from a link to each path, and lists what would go wrong on a phone. */
export const findDrawingFaults = async (phone, paths) => {
  const faults = [];
  for (const path of paths) {
    const note = (...words) => faults.push(`${path}: ${words.join(' ')}`);
    // React logs what a screen's error boundary catches.
    const logs = ['error', 'warn'].map(level =>
      jest.spyOn(console, level).mockImplementation(note),
    );
    Linking.getInitialURL.mockResolvedValue(APP_SCHEME + path);
    renderApp(phone);

    const nodes = await whenDrawn();
    for (const { child, parent } of nodes) {
      if (typeof child === 'string' && parent !== 'Text') {
        note('text outside <Text>:', child);
      } else if (child.props?.className) {
        note(child.type, 'takes no className on a phone');
      }
    }
    if (!nodes.some(({ child }) => child.props?.role === 'main')) {
      note('no screen was drawn');
    }
    getWarnings().forEach((_, name) => note('phones lack the class', name));

    getWarnings().clear();
    screen.unmount();
    logs.forEach(log => log.mockRestore());
  }
  Linking.getInitialURL.mockResolvedValue(null);
  return faults;
};
