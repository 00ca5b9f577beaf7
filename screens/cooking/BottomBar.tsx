import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastInset } from '../../contexts/ToastInsetContext';

const MIN_BOTTOM_PADDING = 16;

/** A centred column of controls above the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastInset(height);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      className="w-full max-w-content gap-3 self-center px-gutter pt-3"
      style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}
