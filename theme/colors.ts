import { useColorScheme } from 'react-native';
import palettes from './colors.json';

type Palette = typeof palettes.light;
export type ColorToken = keyof Palette;

/** Returns the system scheme's colour values, for props that cannot take a class name. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
