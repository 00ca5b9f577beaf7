import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from './ThemedText';

interface ProgressBarProps {
  label: string;
  completed: number;
  /** Null while it is unknown. */
  total: number | null;
}

export function ProgressBar({ label, completed, total }: ProgressBarProps): ReactElement {
  // The bar is shown only while work remains, and `completed` can pass an estimated `total`.
  const percent = total ? Math.min(Math.floor((100 * completed) / total), 99) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row justify-between gap-3">
        <ThemedText variant="secondary" weight="semibold" color="textSecondary" className="shrink">
          {label}…
        </ThemedText>
        <ThemedText variant="secondary" color="textSecondary">
          {percent}%
        </ThemedText>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-primaryMuted">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
