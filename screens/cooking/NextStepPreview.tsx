import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import type { Step } from '../../domain/records';
import { SectionLabel } from '../recipe/SectionLabel';
import type { CookingSectionProps } from './types';
import { useStepSegments } from './useStepSegments';

export function NextStepPreview({
  step,
  ...sectionProps
}: CookingSectionProps & { step: Step }): ReactElement {
  const segments = useStepSegments(step, sectionProps);
  return (
    <View className="mt-10 gap-2">
      <SectionLabel title="Up next" />
      <AmountText
        variant="cookingSmall"
        color="textSecondary"
        markColor="textSecondary"
        segments={segments}
      />
    </View>
  );
}
