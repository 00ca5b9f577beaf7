import { format } from 'date-fns';
import { type ReactElement, useEffect, useState } from 'react';

import { ThemedText } from '../../components/ThemedText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { SheetFooter } from '../../components/SheetFooter';
import { SheetScrollView } from '../../components/SheetScrollView';
import { useToast } from '../../contexts/ToastContext';
import {
  useConflictsQuery,
  useDismissConflictMutation,
  useRestoreLosingVersionMutation,
} from '../../hooks/useConflicts';
import { DifferenceRow } from './DifferenceRow';

interface ConflictSheetProps {
  /** Without it, the sheet goes through the conflicts of the whole collection. */
  recipeId?: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Shows one conflict at a time, and closes when none remains. */
export function ConflictSheet({
  recipeId,
  isOpen,
  onClose,
}: ConflictSheetProps): ReactElement | null {
  const { data: conflicts = [] } = useConflictsQuery(recipeId);
  const dismiss = useDismissConflictMutation();
  const restore = useRestoreLosingVersionMutation();
  const showToast = useToast();
  // The last conflict stays rendered while the sheet slides out.
  const [conflict, setConflict] = useState(conflicts[0]);
  if (conflicts[0] && conflicts[0] !== conflict) {
    setConflict(conflicts[0]);
  }

  useEffect(() => {
    if (isOpen && conflicts.length === 0) {
      onClose();
    }
  }, [isOpen, conflicts.length, onClose]);

  if (!conflict) {
    return null;
  }
  const remainder = conflicts.length > 1 ? ` · ${conflicts.length - 1} more to compare` : '';
  const onSuccess = () => showToast({ message: 'Other version restored' });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Compare versions"
      subtitle={`We kept the later edit. The other is from ${format(conflict.editedAt, 'd MMM, HH:mm')}${remainder}`}
    >
      <SheetScrollView>
        {recipeId === undefined && <ThemedText variant="card">{conflict.subject}</ThemedText>}
        <Card>
          {conflict.differences.map(difference => (
            <DifferenceRow key={difference.label} difference={difference} />
          ))}
        </Card>
      </SheetScrollView>
      <SheetFooter>
        <Button label="Keep current version" onPress={() => dismiss.mutate(conflict.id)} />
        <Button
          label="Restore other version"
          variant="secondary"
          onPress={() => restore.mutate(conflict.id, { onSuccess })}
        />
      </SheetFooter>
    </Sheet>
  );
}
