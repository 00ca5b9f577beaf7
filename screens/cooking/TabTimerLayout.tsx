import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TabBarAccessoryHeightContext } from '../../contexts/TabBarAccessoryHeightContext';
import { useToastInset } from '../../contexts/ToastInsetContext';
import { useCookingTimers } from '../../hooks/useCooking';
import { TAB_BAR_MARGIN, useTabBarInset } from '../../hooks/useTabBarInset';
import { TimerList } from './TimerList';

/** One timer row and its margin. */
const ACCESSORY_HEIGHT = 66;

/** Shows the next timer above the tab bar, and pads the tabs in `children` to stay clear of it. */
export function TabTimerLayout({ children }: { children: ReactNode }): ReactElement {
  const bottom = useTabBarInset();
  const accessoryHeight = useCookingTimers().length > 0 ? ACCESSORY_HEIGHT : 0;
  useToastInset(bottom + accessoryHeight - TAB_BAR_MARGIN);
  return (
    <View className="flex-1">
      <TabBarAccessoryHeightContext value={accessoryHeight}>
        {children}
      </TabBarAccessoryHeightContext>
      <View className="absolute w-full max-w-form self-center px-gutter" style={{ bottom }}>
        <TimerList maxRowCount={1} />
      </View>
    </View>
  );
}
