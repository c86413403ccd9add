import type { UserNotification } from '@/domain/api/notifications';
import type { Role } from '@/domain/statuses';
import { storedValue } from '@/lib/accountStorage';
import { currentT } from '@/lib/i18n';
import { pushGateway } from '@/lib/push/gateway';
import type { Banner } from '@/lib/push/types';

// More than a poll can return, so that nothing still unread is forgotten.
const REMEMBERED = 200;

function bannerFor(notification: UserNotification, role: Role): Banner {
  const t = currentT();
  const { id, kind, status, threadId, applicationId, advertTitle, peerName } = notification;
  if (kind === 'verification') {
    const outcome = notification.verification === 'verified' ? 'pushVerified' : 'pushUnverified';
    const path = role === 'business' ? '/business' : '/profile';
    return { id, title: t(`chat.${outcome}`), body: t(`chat.${outcome}Text`), path };
  }
  const titles = {
    message: t('chat.pushMessage'),
    application: t('chat.pushApplication'),
    appointment: t(notification.cancelled ? 'chat.pushCancelled' : 'chat.pushMoved'),
    status: t(`common.status.${status ?? 'applied'}`),
  };
  return {
    id,
    title: titles[kind],
    body: [peerName ?? t('common.deletedUser'), advertTitle].filter(Boolean).join(' · '),
    path: kind === 'message' ? `/chat/${threadId}` : `/hiring/${applicationId}`,
  };
}

type Viewer = { role: Role; pathInSight: string | null };

/** Raises a notification once, however it came and across restarts, unless its chat is on screen. */
export function announce(notification: UserNotification, { role, pathInSight }: Viewer) {
  const { id, kind, createdAt } = notification;
  const raised = storedValue<[id: string, createdAt: string][]>('raised');
  const earlier = raised.get() ?? [];
  if (earlier.some(([known, at]) => known === id && at >= createdAt)) return;
  raised.set([...earlier.filter(([known]) => known !== id).slice(1 - REMEMBERED), [id, createdAt]]);

  const banner = bannerFor(notification, role);
  const inSight = kind === 'message' && banner.path === pathInSight;
  // A banner that the device refuses still shows as a badge.
  return pushGateway.deliver(notification, inSight ? null : banner).catch(() => undefined);
}
