import type { ReactElement } from 'react';
import type { TextSegment } from '../domain/ingredients/types';
import { AmountText } from './AmountText';
import { ThemedText } from './ThemedText';
import { CheckboxRow } from './CheckboxRow';

interface GroceryRowProps {
  segments: TextSegment[];
  recipeTitles?: string[];
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function GroceryRow({
  segments,
  recipeTitles,
  isChecked,
  onChange,
}: GroceryRowProps): ReactElement {
  const color = isChecked ? 'textPrimary' : 'textSecondary';
  return (
    <CheckboxRow isChecked={isChecked} onChange={onChange}>
      <AmountText segments={segments} color={color} markColor={color} />
      {recipeTitles && (
        <ThemedText variant="secondary" color="textSecondary" numberOfLines={2}>
          {recipeTitles.join(' · ')}
        </ThemedText>
      )}
    </CheckboxRow>
  );
}
