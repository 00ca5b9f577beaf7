import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

interface SheetScrollViewProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

export function SheetScrollView({ ref, children }: SheetScrollViewProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-gutter pb-2 pt-1"
    >
      {children}
    </ScrollView>
  );
}
