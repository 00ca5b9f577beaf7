import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '../../components/AppText';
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
      <AppText weight="bold" color="primary" className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
