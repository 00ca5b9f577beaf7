import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';
import { FieldError } from './FieldError';
import { ControlLabel } from './ControlLabel';
import { Icon } from './Icon';

type TextFieldProps = ThemedTextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Marks only the border, for a parent that renders `errorMessage` itself. */
  isErrorMessageHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  containerClassName?: string;
};

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return 'border-danger';
  }
  return isFocused ? 'border-primary' : 'border-border';
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  isErrorMessageHidden = false,
  icon,
  trailing,
  containerClassName,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={containerClassName}>
      {!isLabelHidden && <ControlLabel>{label}</ControlLabel>}
      <View
        className={clsx(
          'min-h-12 flex-row items-center gap-2.5 rounded-input border bg-surface pl-3.5',
          trailing ? 'pr-1' : 'pr-3.5',
          getBorderClass(Boolean(errorMessage), isFocused),
        )}
      >
        {icon && <Icon icon={icon} size={18} color="textSecondary" />}
        <ThemedTextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx('flex-1 self-stretch px-0 py-3', className)}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {!isErrorMessageHidden && <FieldError message={errorMessage} />}
    </View>
  );
}
