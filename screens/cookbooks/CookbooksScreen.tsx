import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { NewCookbookSheet } from '../../components/NewCookbookSheet';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { CookbookGrid } from './CookbookGrid';

export function CookbooksScreen(): ReactElement {
  const navigation = useNavigation();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen>
      <TabHeader title="Cookbooks" />
      <CookbookGrid onCreate={() => setIsCreating(true)} />
      <NewCookbookSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={cookbookId => navigation.navigate('Cookbook', { cookbookId })}
      />
    </Screen>
  );
}
