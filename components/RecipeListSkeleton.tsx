import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 3;

/** The loading state of a list of `RecipeLine` rows. */
export function RecipeListSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading recipes"
      className="w-full max-w-content self-center px-gutter"
    >
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2">
          <Skeleton className="size-16 rounded-input" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-1/4 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  );
}
