import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../../device';
import type { NotificationPermission } from '../../../device';

/** The system's permission, read again whenever the app returns to the foreground. */
export function useNotificationPermission(): {
  /** Undefined until the first read completes. */
  permission: NotificationPermission | undefined;
  refreshPermission(): Promise<unknown>;
} {
  const { reminders } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminders.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  return { permission: data, refreshPermission: refetch };
}
