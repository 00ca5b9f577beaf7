import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactElement, useState } from 'react';
import { MenuSheet } from '../../components/MenuSheet';
import { Sheet } from '../../components/Sheet';
import { SheetScrollView } from '../../components/SheetScrollView';
import { useToast } from '../../contexts/ToastContext';
import { getChangedFields } from '../../domain/getChangedFields';
import { type CalendarDate, getWeekStart } from '../../domain/plan/calendarDates';
import { formatCalendarDate } from '../../domain/plan/formatCalendarDate';
import { describePlanEntry } from '../../domain/plan/planEntries';
import type { PlanEntry, PlanEntryFields } from '../../domain/plan/types';
import {
  useRemovePlanEntryMutation,
  useRestorePlanEntryMutation,
  useUpdatePlanEntryMutation,
} from '../../hooks/usePlan';
import { DayPicker } from './DayPicker';
import { PlanEntryForm } from './PlanEntryForm';

interface PlanEntryMenuProps {
  isOpen: boolean;
  onClose: () => void;
  entry: PlanEntry;
  onShowDate: (date: CalendarDate) => void;
}

/** The actions of an entry, and the sheets that they open. */
export function PlanEntryMenu({
  isOpen,
  onClose,
  entry,
  onShowDate,
}: PlanEntryMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'move' | 'edit' | null>(null);
  const updateEntry = useUpdatePlanEntryMutation();
  const removeEntry = useRemovePlanEntryMutation();
  const restoreEntry = useRestorePlanEntryMutation();
  const showToast = useToast();
  const sheetProps = { subtitle: entry.recipe.title, onClose: () => setOpenSheet(null) };

  function saveFields(fields: Partial<PlanEntryFields>): void {
    const changes = getChangedFields(entry, fields);
    const { date = entry.date } = changes;
    updateEntry.mutate(
      { entryId: entry.id, changes },
      {
        onSuccess() {
          setOpenSheet(null);
          if (getWeekStart(date) !== getWeekStart(entry.date)) {
            showToast({
              message: `Moved to ${formatCalendarDate(date, 'short')}`,
              action: { label: 'View', onPress: () => onShowDate(date) },
            });
          }
        },
      },
    );
  }

  function removeWithUndo(): void {
    removeEntry.mutate(entry.id, {
      onSuccess: () =>
        showToast({
          message: 'Removed from your plan',
          action: { label: 'Undo', onPress: () => restoreEntry.mutate(entry.id) },
        }),
    });
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={entry.recipe.title}
        subtitle={`${formatCalendarDate(entry.date, 'short')} · ${describePlanEntry(entry)}`}
        items={[
          { label: 'Move to another day', icon: CalendarDays, onPress: () => setOpenSheet('move') },
          { label: 'Change meal or servings', icon: Utensils, onPress: () => setOpenSheet('edit') },
          {
            label: 'Remove from plan',
            icon: CircleMinus,
            isDestructive: true,
            onPress: removeWithUndo,
          },
        ]}
      />
      <Sheet {...sheetProps} isOpen={openSheet === 'move'} title="Move to another day">
        <SheetScrollView>
          <DayPicker value={entry.date} onChange={date => saveFields({ date })} />
        </SheetScrollView>
      </Sheet>
      <Sheet {...sheetProps} isOpen={openSheet === 'edit'} title="Change meal or servings">
        <PlanEntryForm
          initialFields={entry}
          submitLabelPrefix="Save for"
          isSaving={updateEntry.isPending}
          onSubmit={saveFields}
        />
      </Sheet>
    </>
  );
}
