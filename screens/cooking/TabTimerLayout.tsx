import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TabBarAccessoryHeightContext } from '../../contexts/TabBarAccessoryHeightContext';
import { useCookingTimers } from '../../hooks/useCooking';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { TimerList } from './TimerList';

/** One timer row and its margin. */
const ACCESSORY_HEIGHT = 66;

/** Shows the next timer above the tab bar, and pads the tabs in `children` to stay clear of it. */
export function TabTimerLayout({ children }: { children: ReactNode }): ReactElement {
  const bottom = useTabBarInset();
  const hasTimers = useCookingTimers().length > 0;
  return (
    <View className="flex-1">
      <TabBarAccessoryHeightContext value={hasTimers ? ACCESSORY_HEIGHT : 0}>
        {children}
      </TabBarAccessoryHeightContext>
      <View className="absolute w-full max-w-form self-center px-gutter" style={{ bottom }}>
        <TimerList maxRowCount={1} />
      </View>
    </View>
  );
}
