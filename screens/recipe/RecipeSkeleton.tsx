import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import { RecipeContainer } from './RecipeContainer';
import { usePhotoHeight } from './usePhotoHeight';

export function RecipeSkeleton(): ReactElement {
  const photoHeight = usePhotoHeight();
  return (
    <Screen>
      <View accessible role="progressbar" aria-label="Loading recipe" className="absolute inset-0">
        <View style={{ height: photoHeight }}>
          <Skeleton className="flex-1" />
        </View>
        <View className="-mt-7 rounded-t-sheet bg-background">
          <RecipeContainer>
            <View className="gap-4 py-gutter">
              <Skeleton className="h-8 w-4/5 rounded-full" />
              <Skeleton className="h-4 w-3/5 rounded-full" />
              <Skeleton className="h-[60px] rounded-input" />
              <Skeleton className="h-6 w-2/5 rounded-full" />
              <Skeleton className="h-56 rounded-card" />
            </View>
          </RecipeContainer>
        </View>
      </View>
      <TitleBar />
    </Screen>
  );
}
