import clsx from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '../theme/shadows';

interface CardProps {
  children: ReactNode;
  className?: string;
}

/** A rounded surface with a divider between its children. */
export function Card({ children, className }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View
      className={clsx('overflow-hidden rounded-card bg-surface', className)}
      style={shadows.card}
    >
      {rows.map((row, index) => (
        <View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
          {row}
        </View>
      ))}
    </View>
  );
}
