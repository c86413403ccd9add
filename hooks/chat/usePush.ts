import { useQuery } from '@tanstack/react-query';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { pushGateway } from '@/lib/push/gateway';
import { tray } from '@/lib/push/tray';
import { storePushToken } from '@/services/notifications';

/** Read again whenever the app comes back, since the user changes it in the device's settings. */
export const usePushPermission = () =>
  useQuery({ queryKey: ['pushPermission'], queryFn: () => tray.isPermitted() });

export function usePushRegistration() {
  const { data: permitted, refetch } = usePushPermission();
  useQuery({
    queryKey: ['pushToken', permitted],
    enabled: permitted !== undefined,
    staleTime: Infinity,
    // Only after a failure: Android would show its prompt again.
    refetchOnReconnect: true,
    queryFn: async () => {
      const token = await pushGateway.register();
      void refetch();
      // With several devices, one that is denied must not clear another's token.
      if (token) await storePushToken(token);
      return token;
    },
  });

  // The start screen's redirect would replace the screen of a tap that launched the app.
  const started = usePathname() !== '/';
  useEffect(() => (started ? tray.onTap((path) => router.navigate(path as Href)) : undefined), [started]);

  // Banners name people and jobs, so they go when the account does.
  useEffect(() => () => void tray.clear(), []);
}
