import type { ReactElement } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useDatabaseInvalidation } from '../hooks/useDatabase';
import { AddRecipeProvider } from '../screens/add/AddRecipeProvider';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { RecipeScreen } from '../screens/recipe/RecipeScreen';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  useDatabaseInvalidation(useAccount().database);

  return (
    <AddRecipeProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Recipe" component={RecipeScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </AddRecipeProvider>
  );
}
