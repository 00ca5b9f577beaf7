import { useColorScheme } from 'react-native';

/**
 * Returns the stack's `statusBarStyle` option for the system's scheme. React Native's `StatusBar`
 * has no effect on iOS, where the screens of a native stack decide the style.
 */
export function useStatusBarStyle(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'light' : 'dark';
}
