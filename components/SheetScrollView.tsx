import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-gutter pb-2 pt-1"
    >
      {children}
    </ScrollView>
  );
}
