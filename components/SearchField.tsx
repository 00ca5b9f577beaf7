import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({ className, ...fieldProps }: SearchFieldProps): ReactElement {
  const { value, onChangeText } = fieldProps;
  return (
    <TextField
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      fontClassName="font-regular text-[15px]"
      containerClassName={className}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={CircleX}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
