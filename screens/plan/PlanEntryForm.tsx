import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ControlLabel } from '../../components/ControlLabel';
import { ServingsStepper } from '../../components/ServingsStepper';
import { SheetFooter } from '../../components/SheetFooter';
import { SheetScrollView } from '../../components/SheetScrollView';
import { formatCalendarDate } from '../../domain/plan/formatCalendarDate';
import type { PlanEntryFields } from '../../domain/plan/types';
import { MEAL_TYPE_LABELS } from '../../domain/recipes/mealTypeLabels';
import { MEAL_TYPES } from '../../domain/records';
import { DayPicker } from './DayPicker';

interface PlanEntryFormProps {
  initialFields: PlanEntryFields;
  /** The button's label, which the chosen date completes: "Add to" gives "Add to Mon 11 Jan". */
  submitLabelPrefix: string;
  isSaving: boolean;
  onSubmit: (fields: PlanEntryFields) => void;
}

export function PlanEntryForm({
  initialFields,
  submitLabelPrefix,
  isSaving,
  onSubmit,
}: PlanEntryFormProps): ReactElement {
  const [date, setDate] = useState(initialFields.date);
  const [mealType, setMealType] = useState(initialFields.mealType);
  const [servings, setServings] = useState(initialFields.servings);

  return (
    <>
      <SheetScrollView>
        <DayPicker value={date} onChange={setDate} />
        <View>
          <ControlLabel>Meal</ControlLabel>
          <View role="radiogroup" aria-label="Meal" className="flex-row flex-wrap gap-x-1.5">
            {MEAL_TYPES.map(option => (
              <Chip
                key={option}
                label={MEAL_TYPE_LABELS[option]}
                selectionRole="radio"
                isSelected={option === mealType}
                onPress={() => setMealType(option)}
              />
            ))}
          </View>
        </View>
        <View className="items-start">
          <ControlLabel>Servings</ControlLabel>
          <ServingsStepper servings={servings} onChange={setServings} />
        </View>
      </SheetScrollView>
      <SheetFooter>
        <Button
          label={`${submitLabelPrefix} ${formatCalendarDate(date, 'short')}`}
          isLoading={isSaving}
          onPress={() => onSubmit({ date, mealType, servings })}
        />
      </SheetFooter>
    </>
  );
}
