import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { MenuSheet } from '../../components/MenuSheet';
import { AddRecipeContext } from '../../contexts/AddRecipeContext';

export function AddRecipeProvider({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useMemo(() => ({ openAddSheet: () => setIsOpen(true) }), []);
  return (
    <AddRecipeContext value={actions}>
      {children}
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add a recipe"
        items={[
          {
            label: 'Add manually',
            icon: Pencil,
            onPress: () => navigation.navigate('Editor', { mode: 'create' }),
          },
        ]}
      />
    </AddRecipeContext>
  );
}
