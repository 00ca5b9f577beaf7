import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { ThemedText } from '../../components/ThemedText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { groupBySection } from '../../domain/recipes/groupBySection';
import { formatStepSegments } from '../../domain/steps/formatStepSegments';
import { parseSteps } from '../../domain/steps/parseSteps';
import { SectionLabel } from './SectionLabel';
import type { RecipeSectionProps } from './types';

interface StepsSectionProps extends RecipeSectionProps {
  onEdit: () => void;
}

export function StepsSection({
  details: { recipe, ingredients, steps },
  servings,
  unitPref,
  onEdit,
}: StepsSectionProps): ReactElement {
  const sections = useMemo(
    () => groupBySection(parseSteps(steps, ingredients)),
    [steps, ingredients],
  );
  const options = { scaleFactor: servings / recipe.servings, unitPref };

  return (
    <View className="mt-5 gap-3">
      {/* As tall as the servings stepper, so that two columns start level. */}
      <ThemedText role="heading" variant="section" className="py-[11px]">
        Steps
      </ThemedText>
      {sections.map(({ title, startIndex, rows }) => (
        <View key={startIndex} className="gap-4">
          {title ? <SectionLabel title={title} /> : null}
          {rows.map((step, offset) => (
            <View key={step.id} accessible className="flex-row items-start gap-3">
              <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primaryMuted px-1.5">
                <ThemedText variant="secondary" weight="bold" color="primary">
                  {startIndex + offset + 1}
                </ThemedText>
              </View>
              <AmountText
                variant="large"
                segments={formatStepSegments(step, options)}
                className="mt-0.5 flex-1"
              />
            </View>
          ))}
        </View>
      ))}
      {sections.length === 0 && (
        <Card>
          <ListRow title="Add steps" icon={Plus} color="primary" onPress={onEdit} />
        </Card>
      )}
    </View>
  );
}
