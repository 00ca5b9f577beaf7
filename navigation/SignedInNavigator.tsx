import type { ReactElement } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useDatabaseInvalidation } from '../hooks/useDatabase';
import { AddRecipeProvider } from '../screens/add/AddRecipeProvider';
import { CookbookScreen } from '../screens/cookbooks/CookbookScreen';
import { CookingScreen } from '../screens/cooking/CookingScreen';
import { useTimerAlerts } from '../screens/cooking/useTimerAlerts';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { RecipeScreen } from '../screens/recipe/RecipeScreen';
import { RecentlyDeletedScreen } from '../screens/settings/RecentlyDeletedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useStatusBarStyle } from '../theme/statusBar';
import { Stack } from './Stack';
import { BottomTabs } from './BottomTabs';

/** The system's back swipe would compete with the swipe to the previous step. */
const COOKING_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

export function SignedInNavigator(): ReactElement {
  const statusBarStyle = useStatusBarStyle();
  useDatabaseInvalidation(useAccount().database);
  useTimerAlerts();

  return (
    <AddRecipeProvider>
      <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
        <Stack.Screen name="Tabs" component={BottomTabs} />
        <Stack.Screen name="Recipe" component={RecipeScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Cooking" component={CookingScreen} options={COOKING_OPTIONS} />
        <Stack.Screen name="Cookbook" component={CookbookScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      </Stack.Navigator>
    </AddRecipeProvider>
  );
}
