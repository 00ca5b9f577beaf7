import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type ColorToken, useColors } from '../theme/colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colors = useColors();
  return <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} aria-hidden />;
}
