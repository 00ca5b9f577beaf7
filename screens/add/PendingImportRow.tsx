import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { useAddRecipe } from '../../contexts/AddRecipeContext';
import { useToast } from '../../contexts/ToastContext';
import type { PendingImport } from '../../domain/records';
import { useQueueImportMutation, useRemovePendingImportMutation } from '../../hooks/useImports';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ImportFailureReason, ImportResult } from '../../services/imports/requestImport';
import { useWidthClass } from '../../theme/widthClass';
import { FAILURE_MESSAGES } from './failureMessages';

function describeStatus({ status, error }: PendingImport, isOnline: boolean) {
  if (status === 'done') {
    return { icon: Sparkles, tone: 'success', label: 'Ready to review' } as const;
  }
  if (status === 'failed') {
    const label = FAILURE_MESSAGES[error as ImportFailureReason]?.summary ?? 'Couldn’t import';
    return { icon: TriangleAlert, tone: 'danger', label } as const;
  }
  const label = isOnline ? 'Waiting to import…' : 'Will import when online';
  return { icon: Clock, tone: 'info', label } as const;
}

export function PendingImportRow({
  pendingImport,
}: {
  pendingImport: PendingImport;
}): ReactElement {
  const { id, url, status, error } = pendingImport;
  const { openPendingImport } = useAddRecipe();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isNarrow = useWidthClass() === 'narrow';
  const queueImport = useQueueImportMutation();
  const removeImport = useRemovePendingImportMutation();
  const { icon, tone, label } = describeStatus(pendingImport, isOnline);
  const title =
    (pendingImport.draft as ImportResult | null)?.title ?? url.replace(/^https?:\/\/(www\.)?/, '');

  function retryImport(): void {
    // The server would be blocked again, whereas opening uses the device's own fetch.
    if (error === 'blocked') {
      openPendingImport(pendingImport);
    } else {
      queueImport.mutate(url);
    }
  }

  function removeWithUndo(): void {
    removeImport.mutate(id);
    showToast({
      message: 'Link removed',
      action: { label: 'Undo', onPress: () => queueImport.mutate(url) },
    });
  }

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        disabled={status === 'queued' || status === 'running'}
        onPress={() => openPendingImport(pendingImport)}
        className="flex-1 flex-row items-center gap-3 p-2.5 active:opacity-70"
      >
        <IconBadge icon={icon} tone={tone} />
        <View className="flex-1">
          <ThemedText weight="semibold" numberOfLines={1}>
            {title}
          </ThemedText>
          <ThemedText variant="secondary" weight="medium" color={tone}>
            {label}
          </ThemedText>
        </View>
        {status === 'done' && isNarrow && <Icon icon={ChevronRight} size={18} color="primary" />}
        {status === 'done' && !isNarrow && (
          <View aria-hidden className="-mr-2.5 rounded-full bg-primaryMuted px-3 py-1.5">
            <ThemedText variant="secondary" weight="bold" color="primary">
              Review
            </ThemedText>
          </View>
        )}
      </Pressable>
      {status === 'failed' && (
        <TextButton variant="secondary" label="Retry" onPress={retryImport} />
      )}
      <IconButton
        variant="plain"
        icon={X}
        color="textSecondary"
        label={`Remove ${title}`}
        onPress={removeWithUndo}
      />
    </View>
  );
}
