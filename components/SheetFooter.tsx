import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons that stay in view below a sheet's scrolling content. */
export function SheetFooter({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2.5 px-gutter pt-2.5">{children}</View>;
}
