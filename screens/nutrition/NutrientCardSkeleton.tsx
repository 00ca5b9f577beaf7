import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';

const ROW_COUNT = 3;

export function NutrientCardSkeleton(): ReactElement {
  return (
    <Card>
      <View className="gap-4 p-4">
        <Skeleton className="h-10 w-2/5 rounded-input" />
        <View className="flex-row gap-3">
          <Skeleton className="h-12 flex-1 rounded-input" />
          <Skeleton className="h-12 flex-1 rounded-input" />
          <Skeleton className="h-12 flex-1 rounded-input" />
        </View>
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="h-touch flex-row items-center justify-between px-4">
          <Skeleton className="h-3.5 w-1/4 rounded-full" />
          <Skeleton className="h-3.5 w-12 rounded-full" />
        </View>
      ))}
    </Card>
  );
}
