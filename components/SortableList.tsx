import type { ReactElement } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { useHapticFeedback } from '../hooks/useHapticFeedback';

/** A vertical list whose rows are reordered by their `DragHandle`. */
export function SortableList<Item>({
  onDragStart,
  ...gridProps
}: SortableGridProps<Item>): ReactElement {
  const triggerHaptic = useHapticFeedback();
  return (
    <Sortable.Grid
      customHandle
      dragActivationDelay={0}
      // Activation takes two frames even with no delay, and the default of 5 cancels a fast drag.
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      onDragStart={drag => {
        triggerHaptic('impact');
        onDragStart?.(drag);
      }}
      onOrderChange={() => triggerHaptic('selection')}
      {...gridProps}
    />
  );
}
