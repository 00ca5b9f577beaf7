import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { getSourceLabel } from '../../domain/links/getSourceLabel';

export function SourceLine({ sourceUrl }: { sourceUrl: string }): ReactElement {
  return (
    <View className="mt-2 flex-row items-center gap-1.5">
      <Icon icon={Link} size={14} color="textSecondary" />
      <ThemedText variant="secondary" color="textSecondary" numberOfLines={1} className="shrink">
        From {getSourceLabel(sourceUrl)}
      </ThemedText>
    </View>
  );
}
