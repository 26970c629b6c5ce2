require('@shopify/flash-list/jestSetup');

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
// The preset wraps Date.now in a mock, which would record every one of React's calls.
performance.now = Date.now;

// The library's own cleanup waits a tick first, during which a screen would update outside act().
afterEach(require('@testing-library/react-native/pure').cleanupAsync);

// The first query of a file waits while Jest compiles the screen.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeAll(() => require('../../../src/i18n/i18n').loadCompleteCatalogue());

afterEach(() => expect(require('./phoneFaultLog').drainPhoneFaults()).toEqual([]));
