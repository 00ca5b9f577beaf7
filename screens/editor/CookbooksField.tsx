import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { CookbookPickerSheet } from '../../components/CookbookPickerSheet';
import { ControlLabel } from '../../components/ControlLabel';
import { useCookbooksQuery } from '../../hooks/useCookbooks';
import type { EditorControl } from './types';

export function CookbooksField({ control }: { control: EditorControl }): ReactElement {
  const { value: selectedIds, onChange } = useController({ control, name: 'cookbookIds' }).field;
  const { data: cookbooks = [] } = useCookbooksQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setCookbookSelected(cookbookId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter(id => id !== cookbookId);
    onChange(isSelected ? [...otherIds, cookbookId] : otherIds);
  }

  return (
    <View>
      <ControlLabel>Cookbooks</ControlLabel>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {cookbooks
          .filter(({ id }) => selectedIds.includes(id))
          .map(({ id, name }) => (
            <Chip key={id} label={name} isSelected onPress={() => setCookbookSelected(id, false)} />
          ))}
        <Chip
          icon={Plus}
          label={selectedIds.length > 0 ? 'Add' : 'Add to cookbook'}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <CookbookPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={selectedIds}
        onToggle={setCookbookSelected}
      />
    </View>
  );
}
