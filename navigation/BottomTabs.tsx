import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useEditRestoration } from '../screens/editor/useEditRestoration';
import { CookbooksScreen } from '../screens/cookbooks/CookbooksScreen';
import { TabTimerLayout } from '../screens/cooking/TabTimerLayout';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function BottomTabs(): ReactElement {
  useEditRestoration();

  return (
    <TabTimerLayout>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        <Tab.Screen name="Library" component={LibraryScreen} />
        <Tab.Screen name="Cookbooks" component={CookbooksScreen} />
        <Tab.Screen name="Plan" component={PlanScreen} />
      </Tab.Navigator>
    </TabTimerLayout>
  );
}
