import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '../../components/TextField';
import type { EditorControl } from './types';

export type FormTextFieldProps = ComponentProps<typeof TextField> & {
  control: EditorControl;
  name: 'title' | 'servings' | 'prepMin' | 'cookMin' | 'totalMin' | 'yieldText' | 'notes';
};

export function FormTextField({ control, name, ...fieldProps }: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
