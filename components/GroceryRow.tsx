import type { ReactElement } from 'react';
import type { TextSegment } from '../domain/ingredients/types';
import { AmountText } from './AmountText';
import { AppText } from './AppText';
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
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {recipeTitles.join(' · ')}
        </AppText>
      )}
    </CheckboxRow>
  );
}
