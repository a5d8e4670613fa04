import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));

// The icon font counts as loaded, so that icons do not update after a test's first render.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// @exodus/bytes takes a global Buffer for proof of Node, and would then use Expo's UTF-8-only TextDecoder for
// every encoding. Hermes has no Buffer, so the library is loaded without one, and runs its Hermes code.
const { Buffer: nodeBuffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding.js');
Object.assign(globalThis, { Buffer: nodeBuffer });

// Timers then fire only while a test waits, so no animation or toast updates the tree between two steps.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Date', 'performance'] }),
);
