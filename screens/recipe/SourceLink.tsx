import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { getSourceLabel } from '../../domain/links/getSourceLabel';

export function SourceLink({ url }: { url: string }): ReactElement {
  const { linkOpener } = useDeviceServices();
  const showToast = useToast();
  const label = getSourceLabel(url);

  function openSource(): void {
    linkOpener.openUrl(url).catch(() => showToast({ message: 'Couldn’t open the link.' }));
  }

  // The negative margin keeps the 44 pt target from spreading the row.
  return (
    <Pressable
      role="link"
      aria-label={`Open the original on ${label}`}
      onPress={openSource}
      className="-my-2.5 min-h-touch shrink flex-row items-center gap-1 active:opacity-60"
    >
      <Icon icon={ExternalLink} size={14} color="primary" />
      <ThemedText
        variant="secondary"
        weight="semibold"
        color="primary"
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </ThemedText>
    </Pressable>
  );
}
