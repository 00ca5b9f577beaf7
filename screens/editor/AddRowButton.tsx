import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';

export function AddRowButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 grow flex-row items-center gap-2.5 px-3.5 active:opacity-60"
    >
      <Icon icon={Plus} size={18} color="primary" />
      <ThemedText weight="bold" color="primary" className="shrink">
        {label}
      </ThemedText>
    </Pressable>
  );
}
