import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { FormTextField, type FormTextFieldProps } from './FormTextField';
import type { EditorControl } from './types';
import { useIsStacked } from './useIsStacked';

export type FieldOptions = Omit<FormTextFieldProps, 'control'>;

interface FieldRowProps {
  control: EditorControl;
  fields: FieldOptions[];
}

/** Short fields side by side. Their errors go below the row, because a column is too narrow. */
export function FieldRow({ control, fields }: FieldRowProps): ReactElement {
  const { errors } = useFormState({ control, name: fields.map(field => field.name) });
  const isStacked = useIsStacked();

  return (
    <View>
      <View className={isStacked ? 'gap-2' : 'flex-row gap-2'}>
        {fields.map(({ containerClassName = 'flex-1', ...field }) => (
          <FormTextField
            key={field.name}
            control={control}
            returnKeyType="done"
            fontClassName="font-medium text-[16px]"
            containerClassName={isStacked ? undefined : containerClassName}
            isErrorMessageHidden={!isStacked}
            {...field}
          />
        ))}
      </View>
      {!isStacked &&
        fields.map(({ name, label }) => (
          <FieldError key={name} message={errors[name] && `${label}: ${errors[name].message}`} />
        ))}
    </View>
  );
}
