import clsx from 'clsx';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/layout';

/** Keeps the button below a focused field above the keyboard too. */
const KEYBOARD_OFFSET = 100;

interface ScreenScrollViewProps {
  children: ReactNode;
  className?: string;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A centred, scrolling column that stays clear of the keyboard and the home indicator. */
export function ScreenScrollView({
  children,
  className,
  ref,
}: ScreenScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View
        className={clsx('w-full max-w-content grow self-center px-gutter', className)}
        style={{ paddingBottom: bottom + GUTTER }}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
