require('@shopify/flash-list/jestSetup');
const { configure } = require('@testing-library/react-native');
const { FakeWebSocket } = require('./FakeWebSocket');

global.WebSocket = FakeWebSocket;

configure({ asyncUtilTimeout: 15_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Fake timers fix the date and drop pending timers, such as cache expiry, when a test ends. They do
// not advance with real time, which would fire them outside act.
beforeEach(async () => {
  FakeWebSocket.instances = [];
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') });
  await require('@react-native-async-storage/async-storage').default.clear();
});

afterEach(() => jest.clearAllTimers());

// The spy calls the original, so the warning is still printed with its stack.
const consoleError = jest.spyOn(console, 'error');

afterEach(() => {
  const actWarnings = consoleError.mock.calls.filter(([message]) => /\bact\(/.test(message));
  consoleError.mockClear();
  expect(actWarnings).toEqual([]);
});
