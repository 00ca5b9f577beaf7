import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { SearchField } from '../../components/SearchField';
import { SheetFooter } from '../../components/SheetFooter';
import { SheetScrollView } from '../../components/SheetScrollView';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { parseIngredientLine } from '../../domain/ingredients/parseIngredientLine';
import { gramsSchema } from '../../domain/nutrition/gramsSchema';
import type { Ingredient } from '../../domain/records';
import { useSetFoodMatchMutation } from '../../hooks/useNutrition';
import type { Food, IngredientEstimate } from '../../services/nutrition/nutritionApi';
import { FoodResults } from './FoodResults';

interface FoodPickerProps {
  ingredient: Ingredient;
  estimate: IngredientEstimate;
  onSaved: () => void;
}

export function FoodPicker({ ingredient, estimate, onSaved }: FoodPickerProps): ReactElement {
  const [searchText, setSearchText] = useState(
    () => parseIngredientLine(ingredient.rawText).name ?? '',
  );
  const [pickedFood, setPickedFood] = useState<Food | null>(null);
  const [gramsText, setGramsText] = useState(String(ingredient.grams ?? ''));
  const [gramsError, setGramsError] = useState<string>();
  const setFoodMatchMutation = useSetFoodMatchMutation();

  const selectedFood = pickedFood ?? estimate.food;
  const hasOverride = ingredient.foodMatchId !== null || ingredient.grams !== null;
  const automaticGrams = pickedFood || ingredient.grams !== null ? null : estimate.grams;

  function saveMatch(foodMatchId: string | null, grams: number | null): void {
    setFoodMatchMutation.mutate({ id: ingredient.id, foodMatchId, grams }, { onSuccess: onSaved });
  }

  function submitForm(): void {
    const result = gramsSchema.safeParse(gramsText);
    setGramsError(result.error?.issues[0]?.message);
    if (result.success) {
      saveMatch(pickedFood?.id ?? ingredient.foodMatchId, result.data);
    }
  }

  return (
    <>
      <SearchField
        className="px-gutter pb-2"
        label="Search foods"
        placeholder="Search foods"
        value={searchText}
        onChangeText={setSearchText}
      />
      <SheetScrollView>
        {hasOverride && (
          <TextButton
            className="-my-2 self-start"
            variant="secondary"
            label="Reset to the automatic match"
            onPress={() => saveMatch(null, null)}
          />
        )}
        <FoodResults searchText={searchText} selectedFood={selectedFood} onSelect={setPickedFood} />
      </SheetScrollView>
      <SheetFooter>
        <View>
          <View className="flex-row items-end gap-2.5">
            <TextField
              containerClassName="flex-1"
              className="min-h-[50px]"
              label="Weight in grams"
              inputMode="decimal"
              placeholder={
                automaticGrams === null
                  ? 'Automatic'
                  : `${Number(automaticGrams.toPrecision(3))} (automatic)`
              }
              value={gramsText}
              onChangeText={setGramsText}
            />
            <Button
              className="min-w-[35%]"
              label="Save"
              isDisabled={!selectedFood}
              isLoading={setFoodMatchMutation.isPending}
              onPress={submitForm}
            />
          </View>
          <FieldError message={gramsError} />
        </View>
      </SheetFooter>
    </>
  );
}
