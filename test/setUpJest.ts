import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// Reanimated's mock leaves this hook out. expo-router's testing library loads the same module.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// The measurements of FlashList's own jestSetup.js. That file also replaces FlashList with an
// export that version 2.0.2 lacks, so it cannot be loaded as it is.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});

// Seeing Node's Buffer, @exodus/bytes would take Expo's UTF-8-only TextDecoder for Node's. A phone
// has no Buffer, so the package is loaded without it.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding.js');
Object.assign(globalThis, { Buffer: nodeBuffer });

// React captures a stack for each element that it creates, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// A console error or warning fails the test that causes it.
let consoleMessages: unknown[][] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(values));
  }
});

afterEach(() => expect(consoleMessages).toEqual([]));
