import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { layoutStyles } from '../../theme/layout';

// `withTiming` skips the animation when the system's Reduce Motion setting is on.
const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const ENTRY_OFFSET = 56;
const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const DRAG_RATIO = 0.5;

interface StepPagerProps {
  stepIndex: number;
  /** Receives an index that is out of range after a swipe past the first or last step. */
  onChangeStep: (stepIndex: number) => void;
  children: ReactNode;
}

/** Changes step on a horizontal swipe. A drag that starts vertically scrolls `children`. */
export function StepPager({ stepIndex, onChangeStep, children }: StepPagerProps): ReactElement {
  const offset = useSharedValue(0);
  const previousIndex = useRef(stepIndex);

  useLayoutEffect(() => {
    const direction = Math.sign(stepIndex - previousIndex.current);
    previousIndex.current = stepIndex;
    offset.set(
      withSequence(withTiming(direction * ENTRY_OFFSET, { duration: 0 }), withTiming(0, SLIDE)),
    );
  }, [stepIndex, offset]);

  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => offset.set(translationX * DRAG_RATIO),
    onDeactivate: ({ canceled, translationX }) => {
      offset.set(withTiming(0, SLIDE));
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onChangeStep, stepIndex - Math.sign(translationX));
      }
    },
  });
  const pageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[layoutStyles.fill, pageStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
