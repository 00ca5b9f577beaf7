import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useEffect } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SheetScrollView } from '../../components/SheetScrollView';
import { useRefusedRecordsQuery } from '../../hooks/useSync';

interface RefusedRecordsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function RefusedRecordsSheet({ isOpen, onClose }: RefusedRecordsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { data: records } = useRefusedRecordsQuery();

  useEffect(() => {
    if (isOpen && records?.length === 0) {
      onClose();
    }
  }, [isOpen, records, onClose]);

  function openRecipe(recipeId: string): void {
    onClose();
    navigation.navigate('Recipe', { recipeId });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Couldn’t be synced"
      subtitle="These changes are safe on this device. Edit them and they’ll be sent again."
    >
      <SheetScrollView>
        <Card>
          {records?.map(({ key, subject, reason, recipeId }) => (
            <ListRow
              key={key}
              title={subject}
              subtitle={reason}
              trailing={recipeId && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
              onPress={recipeId ? () => openRecipe(recipeId) : undefined}
            />
          ))}
        </Card>
      </SheetScrollView>
    </Sheet>
  );
}
