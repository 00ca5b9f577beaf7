import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';

export function NewCookbookTile({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="aspect-square w-full items-center justify-center gap-1.5 rounded-card border border-dashed border-primary p-2 active:bg-primaryMuted"
    >
      <Icon icon={Plus} size={24} color="primary" />
      <ThemedText weight="bold" color="primary" className="text-center">
        New cookbook
      </ThemedText>
    </Pressable>
  );
}
