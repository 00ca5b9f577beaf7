import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { formatRecipeText } from '../../domain/recipes/formatRecipeText';
import { DELETED_RECIPE_RETENTION_DAYS } from '../../domain/recipes/types';
import type { RecipeSectionProps } from './types';

interface RecipeMenuButtonProps extends RecipeSectionProps {
  onEdit: () => void;
  onDelete: () => void;
}

export function RecipeMenuButton({
  details,
  servings,
  unitPref,
  onEdit,
  onDelete,
}: RecipeMenuButtonProps): ReactElement {
  const { shareSheet } = useDeviceServices();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function shareRecipe(): void {
    shareSheet
      .shareText(formatRecipeText(details, servings, unitPref))
      .catch(() => showToast({ message: 'Couldn’t share the recipe. Please try again.' }));
  }

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    onDelete();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsMenuOpen(true)} />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={details.recipe.title}
        items={[
          { label: 'Edit', icon: Pencil, onPress: onEdit },
          { label: 'Share as text', icon: Share, onPress: shareRecipe },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title="Delete this recipe?"
        message={`It will leave your library and cookbooks. You can restore it from Settings for ${DELETED_RECIPE_RETENTION_DAYS} days.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
