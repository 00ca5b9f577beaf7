import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import type { CookbookSummary } from '../../domain/cookbooks/types';
import { CookbookCover } from './CookbookCover';
import { formatRecipeCount } from './formatRecipeCount';

export function CookbookTile({ cookbook }: { cookbook: CookbookSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Cookbook', { cookbookId: cookbook.id })}
      className="active:opacity-70"
    >
      <CookbookCover layout="tile" cookbook={cookbook} recipes={cookbook.coverRecipes} />
      <ThemedText variant="card" numberOfLines={2} className="mt-2.5">
        {cookbook.name}
      </ThemedText>
      <ThemedText variant="secondary" color="textSecondary" className="mt-0.5">
        {formatRecipeCount(cookbook.recipeCount)}
      </ThemedText>
    </Pressable>
  );
}
