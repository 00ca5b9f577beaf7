import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import type { TimerPermission } from '../../domain/cooking/cookingState';

const DIALOG_TEXTS: Record<TimerPermission, { title: string; message: string }> = {
  notifications: {
    title: 'Timers can’t ring',
    message:
      'Your timer is running and you can follow it here. To hear it finish, allow notifications for Dogear.',
  },
  exactAlarms: {
    title: 'Timers may ring late',
    message:
      'Your timer is running. If you leave Dogear or lock your phone, it can ring minutes late. To hear it on time, allow “Alarms & reminders” for Dogear.',
  },
};

interface TimerPermissionDialogProps {
  missingPermission: TimerPermission;
  onClose: () => void;
}

export function TimerPermissionDialog({
  missingPermission,
  onClose,
}: TimerPermissionDialogProps): ReactElement {
  const { linkOpener, notifier } = useDeviceServices();
  const openSettings = useMutation({
    mutationFn: () =>
      missingPermission === 'exactAlarms'
        ? notifier.openAlarmSettings()
        : linkOpener.openSettings(),
    onSettled: onClose,
  });

  return (
    <ConfirmDialog
      isOpen
      {...DIALOG_TEXTS[missingPermission]}
      confirmLabel="Open settings"
      cancelLabel="Not now"
      onConfirm={() => openSettings.mutate()}
      onCancel={onClose}
    />
  );
}
