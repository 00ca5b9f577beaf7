import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { CurrentToastContext } from '../contexts/ToastContext';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { GUTTER } from '../theme/layout';
import { Toast, TOAST_BOTTOM_MARGIN } from './Toast';

/** Positions the current toast above the tab bar or the keyboard. */
export function FloatingToast(): ReactElement | null {
  const bottom = useTabBarInset() - TOAST_BOTTOM_MARGIN;
  if (!use(CurrentToastContext)) {
    return null;
  }
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.row, { bottom }]}>
      <Toast />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  row: { left: GUTTER, pointerEvents: 'box-none', position: 'absolute', right: GUTTER },
});
