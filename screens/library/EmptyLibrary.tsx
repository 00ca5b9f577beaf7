import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DishCards } from '../../components/DishCards';
import { PlaceholderMessage } from '../../components/PlaceholderMessage';
import { useAddRecipe } from '../../contexts/AddRecipeContext';

export function EmptyLibrary(): ReactElement {
  const navigation = useNavigation();
  const { openAddSheet } = useAddRecipe();
  return (
    <PlaceholderMessage
      illustration={<DishCards />}
      title="No recipes yet"
      message="Share a TikTok, an Instagram post or a web page, and it’s ready to cook."
    >
      <Button label="Import" icon={Link} onPress={openAddSheet} />
      <Button
        variant="secondary"
        label="Add manually"
        icon={Pencil}
        onPress={() => navigation.navigate('Editor', { mode: 'create' })}
      />
    </PlaceholderMessage>
  );
}
