import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';

const VARIANT_CLASSES = {
  round: 'size-touch rounded-full border border-border bg-surface',
  square: 'size-12 rounded-input border border-border bg-surface',
  plain: 'size-touch',
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'items-center justify-center active:opacity-60',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}
