import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { type CalendarDate, getWeekStart } from '../../domain/plan/calendarDates';
import type { PlanEntry } from '../../domain/plan/types';
import { useToday } from '../../hooks/useToday';
import type { TabParams } from '../../navigation/types';
import { PlanDayList } from './PlanDayList';
import { PlanEntryMenu } from './PlanEntryMenu';
import { RecipePickerSheet } from './RecipePickerSheet';
import { ShopWeekButton } from './ShopWeekButton';
import { useSheetSubject } from './useSheetSubject';
import { WeekSwitcher } from './WeekSwitcher';

export function PlanScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Plan'>): ReactElement {
  const today = useToday();
  const currentWeekStart = getWeekStart(today);
  const weekStart = getWeekStart(route.params?.date ?? today);
  const picker = useSheetSubject<CalendarDate>();
  const menu = useSheetSubject<PlanEntry>();

  function showWeekOf(date: CalendarDate): void {
    // Without a date the screen follows today into the next week.
    navigation.setParams({ date: getWeekStart(date) === currentWeekStart ? undefined : date });
  }

  return (
    <Screen>
      <TabHeader title="Plan">
        {weekStart !== currentWeekStart && (
          <Chip icon={Undo2} label="This week" onPress={() => showWeekOf(today)} />
        )}
      </TabHeader>
      <View className="-mt-1 flex-row flex-wrap items-center justify-between px-gutter pb-1">
        <WeekSwitcher weekStart={weekStart} today={today} onChange={showWeekOf} />
        <ShopWeekButton weekStart={weekStart} today={today} />
      </View>
      <PlanDayList
        key={weekStart}
        weekStart={weekStart}
        today={today}
        onAdd={picker.open}
        onOpenMenu={menu.open}
      />
      {picker.subject !== null && (
        <RecipePickerSheet
          isOpen={picker.isOpen}
          onClose={picker.close}
          date={picker.subject}
          onAdded={showWeekOf}
        />
      )}
      {menu.subject && (
        <PlanEntryMenu
          isOpen={menu.isOpen}
          onClose={menu.close}
          entry={menu.subject}
          onShowDate={showWeekOf}
        />
      )}
    </Screen>
  );
}
