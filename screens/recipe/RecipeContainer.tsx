import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWidthClass } from '../../theme/widthClass';

/** Centres Recipe Detail's content, with room for two columns in a wide window. */
export function RecipeContainer({ children }: { children: ReactNode }): ReactElement {
  const isWide = useWidthClass() === 'wide';
  return (
    <View
      className={clsx(
        'w-full self-center',
        isWide ? 'max-w-wide px-8 pt-2' : 'max-w-content px-gutter',
      )}
    >
      {children}
    </View>
  );
}
