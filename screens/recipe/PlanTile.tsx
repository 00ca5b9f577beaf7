import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';

import { useToast } from '../../contexts/ToastContext';
import type { CalendarDate } from '../../domain/plan/calendarDates';
import { formatCalendarDate } from '../../domain/plan/formatCalendarDate';
import { useToday } from '../../hooks/useToday';
import { AddToPlanSheet } from '../plan/AddToPlanSheet';
import { ActionTile } from './ActionTile';
import type { RecipeSectionProps } from './types';

export function PlanTile({ details, servings }: RecipeSectionProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showConfirmation(date: CalendarDate): void {
    showToast({
      message: `Planned for ${formatCalendarDate(date, 'short')}`,
      action: {
        label: 'View',
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Plan', params: { date } }, { pop: true }),
      },
    });
  }

  return (
    <>
      <ActionTile
        icon={CalendarPlus}
        label="Plan"
        accessibleLabel="Add to plan"
        onPress={() => setIsSheetOpen(true)}
      />
      <AddToPlanSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        recipe={details.recipe}
        initialDate={today}
        initialServings={servings}
        onAdded={showConfirmation}
      />
    </>
  );
}
