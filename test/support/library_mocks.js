// Each library's own Jest set-up.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('react-native-reanimated').setUpTests();

// Metro resolves this entry's "react-native" field. Jest takes "main", a CommonJS
// build in which the worklets plugin cannot recognize the gesture callbacks.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// jest-expo's ImageLoader mock takes a callback, where React Native expects a promise.
require('react-native').Image.getSize = (uri, onSuccess) => onSuccess(320, 240);

// React's development build captures a stack trace for each element, and
// Jest's default of 100 frames makes that most of a screen test's time.
Error.stackTraceLimit = 8;
