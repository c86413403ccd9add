import type { MessagePage, Thread } from '@/domain/api/chat';
import type { Page } from '@/domain/api/common';
import { http } from '@/lib/http';

export type ThreadShelf = 'open' | 'closed' | 'hidden';

const shelves = { open: { closed: false }, closed: { closed: true }, hidden: { hidden: true } };

export const listThreads = async (shelf: ThreadShelf, cursor?: string) =>
  (await http.get<Page<Thread>>('/threads', { params: { ...shelves[shelf], cursor } })).data;

export const fetchThread = async (id: string) =>
  (await http.get<Thread>(`/threads/${encodeURIComponent(id)}`)).data;

export const listMessages = async (id: string, params: { before?: number; after?: number; limit: number }) =>
  (await http.get<MessagePage>(`/threads/${encodeURIComponent(id)}/messages`, { params })).data;
