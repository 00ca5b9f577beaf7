import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A placeholder block. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View aria-hidden className={clsx('bg-surfaceMuted', className)} />;
}
