import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { SheetScrollView } from './SheetScrollView';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

/** A sheet of actions that closes when one is pressed. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <SheetScrollView>
        <Card>
          {items.map(item => (
            <ListRow
              key={item.label}
              title={item.label}
              icon={item.icon}
              color={item.isDestructive ? 'danger' : 'textPrimary'}
              trailing={item.isSelected && <Icon icon={Check} color="primary" />}
              onPress={() => selectItem(item)}
            />
          ))}
        </Card>
      </SheetScrollView>
    </Sheet>
  );
}
