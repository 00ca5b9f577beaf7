import { type ReactElement, type ReactNode, use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CurrentToastContext } from '../contexts/ToastContext';
import { ToastInsetContext } from '../contexts/ToastInsetContext';
import { Toast } from './Toast';

interface FloatingToastHostProps {
  isToastHidden: boolean;
  children: ReactNode;
}

/** Positions the toast above the keyboard, the focused screen's bottom bar or the safe area. */
export function FloatingToastHost({
  isToastHidden,
  children,
}: FloatingToastHostProps): ReactElement {
  const hasToast = use(CurrentToastContext) !== null;
  // A list, because a new screen adds its inset before the previous screen removes its own.
  const [entries, setEntries] = useState<{ inset: number }[]>([]);
  const bottom = Math.max(useSafeAreaInsets().bottom, ...entries.map(entry => entry.inset));

  const addInset = useCallback((inset: number) => {
    const entry = { inset };
    setEntries(current => [...current, entry]);
    return () => setEntries(current => current.filter(other => other !== entry));
  }, []);

  return (
    <ToastInsetContext value={addInset}>
      {children}
      {hasToast && !isToastHidden && (
        <KeyboardStickyView offset={{ opened: bottom }} style={[styles.row, { bottom }]}>
          <View pointerEvents="box-none" className="w-full max-w-form self-center px-gutter">
            <Toast />
          </View>
        </KeyboardStickyView>
      )}
    </ToastInsetContext>
  );
}

const styles = StyleSheet.create({
  row: { left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
});
