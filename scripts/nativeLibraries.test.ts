import { findUnlinkedLibraries, listNativeLibraries } from './nativeLibraries';

it('lists only the dependencies that contain native code', () => {
  const libraries = listNativeLibraries();

  expect(libraries).toContain('react-native-maps');
  expect(libraries).not.toContain('react-native-uuid');
});

it.each(['android', 'ios'])('reports a library that %s does not autolink', async platform => {
  expect(await findUnlinkedLibraries(['react-native-maps', 'zod'], platform)).toEqual(['zod']);
});
