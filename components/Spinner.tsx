import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorToken, useColors } from '../theme/colors';

interface SpinnerProps {
  label?: string;
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({
  label = 'Loading',
  color = 'primary',
  size = 'small',
}: SpinnerProps): ReactElement {
  const colors = useColors();
  return <ActivityIndicator aria-label={label} color={colors[color]} size={size} />;
}
