import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useCommonValuesContext } from 'react-native-sortables';

import { Icon } from './Icon';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DragHandleProps {
  label: string;
  /** Called by the screen reader's actions. The target index can be out of range. */
  onMove: (offset: -1 | 1) => void;
}

/** The handle of a row in a `SortableList`. It is disabled while the list would refuse a drag. */
export function DragHandle({ label, onMove }: DragHandleProps): ReactElement {
  const { sortEnabled, usesAbsoluteLayout } = useCommonValuesContext();
  const style = useAnimatedStyle(() => {
    // `usesAbsoluteLayout` is set once the list has measured its rows.
    const isEnabled = sortEnabled.value && usesAbsoluteLayout.value;
    return { opacity: isEnabled ? 1 : 0.4, pointerEvents: isEnabled ? 'auto' : 'none' };
  });

  return (
    <Animated.View style={style}>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={label}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={event =>
            onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          className="size-touch items-center justify-center"
        >
          <Icon icon={GripVertical} size={18} color="textSecondary" />
        </View>
      </Sortable.Handle>
    </Animated.View>
  );
}
