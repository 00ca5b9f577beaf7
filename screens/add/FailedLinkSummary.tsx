import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { getSourceLabel } from '../../domain/links/getSourceLabel';

/** Names the link whose import failed, and says that it is kept. */
export function FailedLinkSummary({ url, title }: { url: string; title: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 px-3.5 py-1">
      <Icon icon={Link} size={18} color="textSecondary" />
      <View className="flex-1">
        <ThemedText weight="semibold" numberOfLines={1}>
          {title || getSourceLabel(url)}
        </ThemedText>
        <ThemedText variant="secondary" color="textSecondary">
          The link is saved in Library for later
        </ThemedText>
      </View>
    </View>
  );
}
