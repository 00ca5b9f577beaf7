import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import pluralize from 'pluralize';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { joinSegments } from '../domain/ingredients/formatIngredientLine';
import type { TextSegment } from '../domain/ingredients/types';
import {
  useSendGroceryListMutation,
  useShareGroceryListMutation,
} from '../hooks/useGroceryMutations';
import { useIsOnline } from '../hooks/useIsOnline';
import { ThemedText } from './ThemedText';
import { Button } from './Button';
import { Card } from './Card';
import { GroceryRow } from './GroceryRow';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { SheetFooter } from './SheetFooter';
import { SheetScrollView } from './SheetScrollView';
import { TextButton } from './TextButton';

export interface GroceryChecklistItem {
  key: string;
  segments: TextSegment[];
  /** The recipes that need the item. Omit it in a list for one recipe. */
  recipeTitles?: string[];
}

interface GroceryChecklistProps {
  listTitle: string;
  items: readonly GroceryChecklistItem[];
  onSent: () => void;
}

/** The content of a `GrocerySheet`. Every item starts checked. */
export function GroceryChecklist({
  listTitle,
  items,
  onSent,
}: GroceryChecklistProps): ReactElement {
  const [uncheckedKeys, setUncheckedKeys] = useState<readonly string[]>([]);
  const isOnline = useIsOnline();
  const sendMutation = useSendGroceryListMutation();
  const shareMutation = useShareGroceryListMutation();

  const checkedItems = items.filter(item => !uncheckedKeys.includes(item.key));
  const checkedCount = checkedItems.length;
  const isAllChecked = checkedCount === items.length;
  const list = {
    title: listTitle,
    items: checkedItems.map(({ segments, recipeTitles }) => ({
      text: joinSegments(segments),
      recipeTitles,
    })),
  };

  function setItemChecked(key: string, isChecked: boolean): void {
    setUncheckedKeys(keys => (isChecked ? keys.filter(other => other !== key) : [...keys, key]));
  }

  return (
    <>
      <View className="-mt-3 flex-row items-center justify-between gap-3 px-gutter">
        <ThemedText variant="secondary" weight="semibold" color="textSecondary" className="shrink">
          {checkedCount} of {items.length} selected
        </ThemedText>
        <TextButton
          variant="secondary"
          label={isAllChecked ? 'Select none' : 'Select all'}
          onPress={() => setUncheckedKeys(isAllChecked ? items.map(item => item.key) : [])}
        />
      </View>
      <SheetScrollView>
        <Card>
          {items.map(({ key, ...item }) => (
            <GroceryRow
              key={key}
              {...item}
              isChecked={!uncheckedKeys.includes(key)}
              onChange={isChecked => setItemChecked(key, isChecked)}
            />
          ))}
        </Card>
      </SheetScrollView>
      <SheetFooter>
        {!isOnline && (
          <Notice icon={CloudOff} message="You’re offline. You can still share the list as text." />
        )}
        {isOnline && sendMutation.isError && (
          <Notice tone="danger" message="Couldn't create list, try again" />
        )}
        <View className="flex-row items-center gap-2.5">
          <Button
            className="flex-1"
            icon={ShoppingBasket}
            label={checkedCount > 0 ? `Send ${pluralize('item', checkedCount, true)}` : 'Send'}
            isDisabled={!isOnline || checkedCount === 0}
            isLoading={sendMutation.isPending}
            onPress={() => sendMutation.mutate(list, { onSuccess: onSent })}
          />
          <IconButton
            icon={Share}
            label="Share as text"
            isDisabled={checkedCount === 0}
            onPress={() => shareMutation.mutate(list)}
          />
        </View>
      </SheetFooter>
    </>
  );
}
