import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { CookbookFormSheet } from '../../components/CookbookFormSheet';
import { IconButton } from '../../components/IconButton';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import type { CookbookDraft } from '../../domain/cookbooks/cookbookDraft';
import { getChangedFields } from '../../domain/getChangedFields';
import type { Cookbook } from '../../domain/records';
import { useDeleteCookbookMutation, useUpdateCookbookMutation } from '../../hooks/useCookbooks';

interface CookbookMenuProps {
  cookbook: Cookbook;
  hasRecipes: boolean;
  onRemoveRecipes: () => void;
}

export function CookbookMenu({
  cookbook,
  hasRecipes,
  onRemoveRecipes,
}: CookbookMenuProps): ReactElement {
  const navigation = useNavigation();
  const updateCookbook = useUpdateCookbookMutation();
  const deleteCookbook = useDeleteCookbookMutation();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);
  const { id: cookbookId, name, description, coverUrl } = cookbook;

  async function saveChanges(draft: CookbookDraft, initialDraft: CookbookDraft): Promise<void> {
    await updateCookbook.mutateAsync({
      cookbookId,
      changes: getChangedFields(initialDraft, draft),
    });
    closeOverlay();
  }

  function confirmDeletion(): void {
    closeOverlay();
    deleteCookbook.mutate(cookbookId);
    navigation.goBack();
  }

  const items: MenuItem[] = [
    { label: 'Rename or edit', icon: Pencil, onPress: () => setOpenOverlay('edit') },
    ...(hasRecipes
      ? [{ label: 'Remove recipes', icon: CircleMinus, onPress: onRemoveRecipes }]
      : []),
    {
      label: 'Delete cookbook',
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Cookbook options" onPress={() => setOpenOverlay('menu')} />
      <MenuSheet
        isOpen={openOverlay === 'menu'}
        onClose={closeOverlay}
        title={name}
        items={items}
      />
      <CookbookFormSheet
        isOpen={openOverlay === 'edit'}
        onClose={closeOverlay}
        title="Edit cookbook"
        initialDraft={{ name, description, coverUrl }}
        submitLabel="Save"
        onSubmit={saveChanges}
      />
      <ConfirmDialog
        isOpen={openOverlay === 'delete'}
        isDestructive
        title={`Delete “${name}”?`}
        message="Its recipes stay in your Library."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={closeOverlay}
      />
    </>
  );
}
