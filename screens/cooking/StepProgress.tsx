import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** With more steps than this, the bar is continuous. */
const MAX_SEGMENT_COUNT = 16;

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
}

/** Hidden from screen readers: the header's text gives the same values. */
export function StepProgress({ stepIndex, stepCount }: StepProgressProps): ReactElement {
  if (stepCount > MAX_SEGMENT_COUNT) {
    return (
      <View aria-hidden className="h-1 rounded-full bg-border">
        <View
          className="h-1 rounded-full bg-primary"
          style={{ width: `${((stepIndex + 1) / stepCount) * 100}%` }}
        />
      </View>
    );
  }
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1 flex-1 rounded-full',
            index <= stepIndex ? 'bg-primary' : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}
