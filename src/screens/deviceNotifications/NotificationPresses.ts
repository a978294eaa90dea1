import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { runWhenSheetsAreClosed } from '../../components/ui/openSheets';
import { useDeviceServices } from '../../context/deviceServices';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { NotificationTarget } from '../../services/notificationServices';

/** Opens what a pressed notification is about, once no dialog is open. */
export function NotificationPresses(): null {
  const { notifications } = useDeviceServices();
  const openRecord = useOpenRecord();
  const linkTo = useLinkTo();
  const openTarget = useEffectEvent((target: NotificationTarget) =>
    target.type === 'timer' ? linkTo('/time') : openRecord(target.type, target.id),
  );

  useEffect(
    () =>
      notifications.subscribeToPresses(target => runWhenSheetsAreClosed(() => openTarget(target))),
    [notifications],
  );

  return null;
}
