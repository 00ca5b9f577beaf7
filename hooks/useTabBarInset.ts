import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBarAccessoryHeightContext } from '../contexts/TabBarAccessoryHeightContext';

export const TAB_BAR_HEIGHT = 60;
export const TAB_BAR_MARGIN = 14;

/** Returns the bottom padding that keeps content clear of the floating tab bar. */
export function useTabBarInset(): number {
  const { bottom } = useSafeAreaInsets();
  const accessoryHeight = use(TabBarAccessoryHeightContext);
  return Math.max(bottom, TAB_BAR_MARGIN) + TAB_BAR_HEIGHT + TAB_BAR_MARGIN + accessoryHeight;
}
