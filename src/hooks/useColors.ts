import { useColorScheme } from 'react-native';

import { type ColorPalette, PALETTES } from '../theme';

export function useColors(): ColorPalette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
