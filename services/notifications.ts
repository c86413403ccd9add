import type { Page } from '@/domain/api/common';
import type { Badges, UserNotification } from '@/domain/api/notifications';
import { limits } from '@/domain/limits';
import { http } from '@/lib/http';

export const fetchBadges = async () => (await http.get<Badges>('/me/badges')).data;

export async function listUnreadNotifications() {
  const params = { unread: true, limit: limits.pageSize };
  return (await http.get<Page<UserNotification>>('/notifications', { params })).data.items;
}

export const readNotifications = (ids: string[]) => http.post('/notifications/read', { ids });

export const storePushToken = (pushToken: string | null) => http.put('/me/push-token', { pushToken });
