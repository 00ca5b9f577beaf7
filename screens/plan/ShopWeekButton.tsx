import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { GrocerySheet } from '../../components/GrocerySheet';
import { useToast } from '../../contexts/ToastContext';
import type { MergedIngredient } from '../../domain/ingredients/mergeIngredientLines';
import type { CalendarDate } from '../../domain/plan/calendarDates';
import { formatWeekRange } from '../../domain/plan/formatCalendarDate';
import { useMergeWeekIngredientsMutation } from '../../hooks/usePlan';
import { useSheetSubject } from './useSheetSubject';

interface ShopWeekButtonProps {
  weekStart: CalendarDate;
  today: CalendarDate;
}

export function ShopWeekButton({ weekStart, today }: ShopWeekButtonProps): ReactElement {
  const mergeIngredients = useMergeWeekIngredientsMutation();
  const sheet = useSheetSubject<MergedIngredient[]>();
  const showToast = useToast();

  function showItems(items: MergedIngredient[]): void {
    if (items.length > 0) {
      sheet.open(items);
    } else {
      showToast({ message: 'Plan a recipe with ingredients to make a grocery list' });
    }
  }

  return (
    <>
      <Chip
        icon={ShoppingBasket}
        label="Shop this week"
        color="primary"
        onPress={() => mergeIngredients.mutate(weekStart, { onSuccess: showItems })}
      />
      {sheet.subject && (
        <GrocerySheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title="Shop this week"
          subtitle={`Plan for ${formatWeekRange(weekStart, today)}`}
          items={sheet.subject}
        />
      )}
    </>
  );
}
