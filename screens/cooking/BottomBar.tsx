import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;

/** A centred column of controls above the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-content gap-3 self-center px-gutter pt-3"
      style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}
