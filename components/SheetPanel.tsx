import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { ThemedText } from './ThemedText';
import { Toast } from './Toast';

const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;
const MIN_BOTTOM_PADDING = 16;
const TOP_MARGIN = 16;

interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  onHidden: () => void;
  title: string;
  subtitle?: string;
  height?: 'content' | 'full';
  children: ReactNode;
}

/** The scrim and the sliding panel of a `Sheet`. Dragging the header down closes it. */
export function SheetPanel({
  isOpen,
  onClose,
  onHidden,
  title,
  subtitle,
  height = 'content',
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hiddenOffset = useSafeAreaFrame().height;
  const offset = useSharedValue(hiddenOffset);
  const keyboardTranslation = useReanimatedKeyboardAnimation().height;
  const notifyHidden = useEffectEvent(onHidden);

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : hiddenOffset, SLIDE));
    const timeout = isOpen ? undefined : setTimeout(() => notifyHidden(), SLIDE.duration);
    return () => clearTimeout(timeout);
  }, [isOpen, hiddenOffset, offset]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => offset.set(Math.max(translationY, 0)),
    onDeactivate: ({ canceled, translationY, velocityY }) => {
      // The owner can decline to close, so the panel returns unless `isOpen` turns false.
      offset.set(withTiming(0, SLIDE));
      if (!canceled && (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY)) {
        scheduleOnRN(onClose);
      }
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / hiddenOffset }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const bottomSpacerStyle = useAnimatedStyle(() => ({
    height: Math.max(insets.bottom, MIN_BOTTOM_PADDING - keyboardTranslation.get()),
  }));

  return (
    <View
      className="flex-1 justify-end overflow-hidden"
      style={{ paddingTop: insets.top + TOP_MARGIN }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable role="button" aria-label="Close" onPress={onClose} className="flex-1 bg-scrim" />
      </Animated.View>
      <Animated.View style={[styles.panel, height === 'full' && styles.fullHeight, panelStyle]}>
        <View className="px-gutter">
          <Toast />
        </View>
        <View className="shrink grow rounded-t-sheet border border-b-0 border-background bg-background dark:border-border">
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-gutter pb-3 pt-2">
              <View className="mb-4 h-[5px] w-9 self-center rounded-full bg-border" />
              <ThemedText role="heading" variant="title" numberOfLines={2}>
                {title}
              </ThemedText>
              {subtitle ? (
                <ThemedText
                  variant="secondary"
                  color="textSecondary"
                  numberOfLines={2}
                  className="mt-1"
                >
                  {subtitle}
                </ThemedText>
              ) : null}
            </View>
          </GestureDetector>
          {children}
          <Animated.View style={bottomSpacerStyle} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', flexShrink: 1, maxWidth: 600, width: '100%' },
  fullHeight: { flexGrow: 1 },
});
