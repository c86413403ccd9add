import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { UserNotification } from '@/domain/api/notifications';
import type { Role } from '@/domain/statuses';
import { refreshQueries } from '@/hooks/queryKeys';
import { liveSocket, openChatSocket } from '@/lib/chat/socket';
import { pushGateway } from '@/lib/push/gateway';
import { listUnreadNotifications, readNotifications } from '@/services/notifications';

import { announce } from './announce';
import { changedBy, EVERYTHING_LIVE, followEvents, refreshSoon } from './liveCache';
import { useAppInFront } from './useThreadSignals';

const POLL_MS = 30_000;

/** A message's notification is read with its thread; the others, on the screens that show their news. */
function isShownAt(path: string, { kind, applicationId }: UserNotification) {
  if (kind === 'message') return false;
  const screens =
    kind === 'verification'
      ? ['/profile', '/business']
      : ['/applications', '/applicants', `/hiring/${applicationId}`];
  return screens.includes(path);
}

export function useLiveUpdates(userId: string, role: Role) {
  const path = usePathname();
  const pathInSight = useAppInFront() ? path : null;
  const { data: unread } = useQuery({ queryKey: ['notifications'], queryFn: listUnreadNotifications });
  const viewer = useRef({ role, pathInSight });

  useEffect(() => {
    viewer.current = { role, pathInSight };
  }, [role, pathInSight]);

  useEffect(() => {
    const { socket, close } = openChatSocket();
    followEvents(socket, userId);
    socket.on('notification:new', ({ notification }) => announce(notification, viewer.current));
    const stopReceiving = pushGateway.onReceive(({ kind }) => refreshSoon(changedBy[kind]));
    const poll = setInterval(() => liveSocket.get() ?? refreshSoon(EVERYTHING_LIVE), POLL_MS);
    return () => {
      clearInterval(poll);
      stopReceiving();
      close();
    };
  }, [userId]);

  useEffect(() => {
    [...(unread ?? [])].reverse().forEach((notification) => announce(notification, viewer.current));
  }, [unread]);

  useEffect(() => {
    const seen = unread?.filter((notification) => pathInSight && isShownAt(pathInSight, notification));
    if (!seen?.length) return;
    readNotifications(seen.map(({ id }) => id)).then(
      () => refreshQueries('notifications', 'badges'),
      // They stay unread, and the next visit tries again.
      () => undefined,
    );
  }, [unread, pathInSight]);
}
