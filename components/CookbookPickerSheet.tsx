import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useCookbooksQuery } from '../hooks/useCookbooks';
import { ThemedText } from './ThemedText';
import { Button } from './Button';
import { Card } from './Card';
import { CheckboxRow } from './CheckboxRow';
import { ListRow } from './ListRow';
import { NewCookbookSheet } from './NewCookbookSheet';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { SheetFooter } from './SheetFooter';
import { SheetScrollView } from './SheetScrollView';

interface CookbookPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedIds: readonly string[];
  onToggle: (cookbookId: string, isSelected: boolean) => void;
}

export function CookbookPickerSheet({
  isOpen,
  onClose,
  selectedIds,
  onToggle,
}: CookbookPickerSheetProps): ReactElement {
  const cookbooks = useCookbooksQuery();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title="Add to cookbook">
        <SheetScrollView>
          {cookbooks.isError && (
            <Notice
              tone="danger"
              message="Couldn’t load your cookbooks."
              action={{ label: 'Try again', onPress: cookbooks.refetch }}
            />
          )}
          <Card>
            <ListRow
              title="New cookbook"
              icon={Plus}
              color="primary"
              onPress={() => setIsCreating(true)}
            />
            {cookbooks.data?.map(({ id, name }) => (
              <CheckboxRow
                key={id}
                isChecked={selectedIds.includes(id)}
                onChange={isChecked => onToggle(id, isChecked)}
              >
                <ThemedText weight="medium">{name}</ThemedText>
              </CheckboxRow>
            ))}
          </Card>
        </SheetScrollView>
        <SheetFooter>
          <Button label="Done" onPress={onClose} />
        </SheetFooter>
      </Sheet>
      <NewCookbookSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={cookbookId => onToggle(cookbookId, true)}
      />
    </>
  );
}
