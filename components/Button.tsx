import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ThemedText } from './ThemedText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { container: 'bg-primary', color: 'onPrimary' },
  secondary: { container: 'border border-border bg-surface', color: 'textPrimary' },
  accent: { container: 'border border-border bg-surface', color: 'primary' },
  danger: { container: 'bg-danger', color: 'onPrimary' },
} as const;

const DISABLED_STYLE = { container: 'bg-surfaceMuted', color: 'textSecondary' } as const;

const SIZES = {
  regular: { container: 'min-h-control px-6', text: 'large', iconSize: 20 },
  compact: { container: 'min-h-touch px-[18px]', text: 'body', iconSize: 16 },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const { container, color } = isDisabled ? DISABLED_STYLE : VARIANTS[variant];
  const metrics = SIZES[size];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        container,
        metrics.container,
        className,
      )}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={metrics.iconSize} />}
      <ThemedText variant={metrics.text} weight="bold" color={color} className="shrink text-center">
        {label}
      </ThemedText>
    </Pressable>
  );
}
