import clsx from 'clsx';
import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { ScrollView } from 'react-native';

interface SheetScrollViewProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

/** A sheet's content. A divider marks its bottom edge while the content overflows. */
export function SheetScrollView({ ref, children }: SheetScrollViewProps): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      ref={ref}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
      className={clsx('border-b', contentHeight > height ? 'border-border' : 'border-background')}
      contentContainerClassName="gap-3 px-gutter pb-2 pt-1"
    >
      {children}
    </ScrollView>
  );
}
