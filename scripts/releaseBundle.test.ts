import { findForbiddenModules } from './releaseBundle';

it.each([
  'dev/fakeServices/index.ts',
  'server/src/main.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/library/node_modules/react-native-web/dist/index.js',
])('forbids %s', modulePath => {
  expect(findForbiddenModules([modulePath])).toEqual([modulePath]);
});

it.each([
  'contract/src/index.ts',
  'node_modules/react-native-webview/index.js',
  'node_modules/library/dev/index.js',
])('allows %s', modulePath => {
  expect(findForbiddenModules([modulePath])).toEqual([]);
});
