import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import type { ToastContent } from '../contexts/ToastContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { GUTTER } from '../theme/layout';
import { shadows } from '../theme/shadows';
import { ThemedText } from './ThemedText';
import { TextButton } from './TextButton';

const KEYBOARD_GAP = 12;

interface ToastProps extends ToastContent {
  onDismiss: () => void;
}

export function Toast({ message, action, onDismiss }: ToastProps): ReactElement {
  const bottom = useTabBarInset();
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView offset={{ opened: bottom - KEYBOARD_GAP }} style={[styles.row, { bottom }]}>
      <View
        role="status"
        className="min-h-control w-full max-w-form flex-row items-center gap-3 rounded-card bg-textPrimary px-4"
        style={shadows.floating}
      >
        <ThemedText weight="medium" color="background" numberOfLines={3} className="my-3 flex-1">
          {message}
        </ThemedText>
        {action && <TextButton label={action.label} color="primaryMuted" onPress={runAction} />}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    left: GUTTER,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: GUTTER,
  },
});
