import clsx from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useColors } from '../theme/colors';

export type ThemedTextInputProps = ComponentProps<typeof TextInput> & {
  /** Replaces the default font family and size classes. */
  fontClassName?: string;
};

/** A borderless text input in the theme's font and colours. */
export function ThemedTextInput({
  // A line height misaligns the text of a single-line input on iOS, so only the size is set.
  fontClassName = 'font-regular text-[16px]',
  className,
  ...inputProps
}: ThemedTextInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      className={clsx('min-w-0 text-textPrimary', fontClassName, className)}
      {...inputProps}
    />
  );
}
