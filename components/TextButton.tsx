import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ThemedText, type TextColor } from './ThemedText';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: TextColor;
  variant?: 'body' | 'secondary';
  isDisabled?: boolean;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  variant = 'body',
  isDisabled = false,
  className,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-touch min-w-touch items-center justify-center active:opacity-60',
        className,
      )}
    >
      <ThemedText variant={variant} weight="bold" color={isDisabled ? 'textSecondary' : color}>
        {label}
      </ThemedText>
    </Pressable>
  );
}
