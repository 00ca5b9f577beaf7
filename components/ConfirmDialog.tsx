import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { shadows } from '../theme/shadows';
import { ThemedText } from './ThemedText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Overlay } from './Overlay';
import { Toast } from './Toast';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay role="alertdialog" label={title} isActive onClose={onCancel}>
      <ScrollView
        alwaysBounceVertical={false}
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center px-7 py-16"
      >
        <Toast />
        <View
          className="w-full max-w-[360px] rounded-sheet border border-border bg-background p-6"
          style={shadows.floating}
        >
          <ThemedText role="heading" variant="section">
            {title}
          </ThemedText>
          <ThemedText color="textSecondary" className="mt-2">
            {message}
          </ThemedText>
          <FieldError message={errorMessage} />
          <View className="mt-5 gap-2.5">
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
}
