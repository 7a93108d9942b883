jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// In development, React captures a stack for every element. Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// Jest loads gesture-handler's compiled Swipeable, whose callbacks the worklets plugin does not
// recognize. Metro loads its source, so this error does not occur on a phone.
const logError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('Some of the callbacks in the gesture are worklets')) {
    logError(message, ...values);
  }
};
