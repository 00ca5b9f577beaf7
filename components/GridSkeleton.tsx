import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from './Skeleton';
import { useGridColumnCount } from '../hooks/useGridColumnCount';

interface GridSkeletonProps {
  label: string;
  isSquare?: boolean;
}

export function GridSkeleton({ label, isSquare = false }: GridSkeletonProps): ReactElement {
  const columnCount = useGridColumnCount();
  // A window with more columns is taller too.
  const rowCount = columnCount + 1;
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-5 px-gutter">
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-grid">
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} className="flex-1 gap-2">
              <Skeleton className={`rounded-card ${isSquare ? 'aspect-square' : 'aspect-[9/8]'}`} />
              <Skeleton className="h-4 w-4/5 rounded-full" />
              <Skeleton className="h-4 w-1/2 rounded-full" />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
