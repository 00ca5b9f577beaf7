import type { ReactElement } from 'react';
import { GroceryChecklist, type GroceryChecklistItem } from './GroceryChecklist';
import { Sheet } from './Sheet';

interface GrocerySheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Says what the list is for, in the sheet and on the list itself. */
  subtitle: string;
  items: readonly GroceryChecklistItem[];
}

export function GrocerySheet({ items, ...sheetProps }: GrocerySheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <GroceryChecklist listTitle={sheetProps.subtitle} items={items} onSent={sheetProps.onClose} />
    </Sheet>
  );
}
