import type { Thread } from '@/domain/api/chat';
import type { NotificationKind } from '@/domain/api/notifications';
import type { QueryRoot } from '@/hooks/queryKeys';
import type { ChatSocket } from '@/lib/chat/socket';
import { queryClient } from '@/lib/queryCache';

import { acceptMessage, fetchAfresh } from './messageCache';
import { dropOutgoing } from './outbox';
import { threadKey } from './useThreads';

const GATHER_MS = 200;

const COUNTS: QueryRoot[] = ['threads', 'badges'];
const HIRING: QueryRoot[] = [
  ...COUNTS,
  'thread',
  'applications',
  'application',
  'ownAdverts',
  'notifications',
];

export const EVERYTHING_LIVE: QueryRoot[] = [...HIRING, 'messages', 'me'];

export const changedBy: Record<NotificationKind, QueryRoot[]> = {
  message: COUNTS,
  application: HIRING,
  appointment: HIRING,
  status: [...HIRING, 'job'],
  verification: [...HIRING, 'me', 'ownAdvert'],
};

const due = new Set<QueryRoot>();

/** One cause sends several events. Gathering them makes one request for each query on screen. */
export function refreshSoon(roots: QueryRoot[]) {
  if (due.size === 0) {
    setTimeout(() => {
      due.forEach((root) => void fetchAfresh([root]));
      due.clear();
    }, GATHER_MS);
  }
  roots.forEach((root) => due.add(root));
}

const changeThread = (id: string, change: (thread: Thread) => Partial<Thread>) =>
  queryClient.setQueryData<Thread>(threadKey(id), (thread) => thread && { ...thread, ...change(thread) });

/** Keeps the query cache in step with the server's events. */
export function followEvents(socket: ChatSocket, ownId: string) {
  socket.on('connect', () => refreshSoon(EVERYTHING_LIVE));

  socket.on('message:new', ({ message }) => {
    acceptMessage(message);
    if (message.senderId === ownId) dropOutgoing(message.threadId, message.clientId);
    refreshSoon(COUNTS);
  });

  socket.on('thread:read', ({ threadId, seq, userId }) => {
    const mark = userId === ownId ? 'readSeq' : 'peerReadSeq';
    // An answer that is on its way may be older than this event.
    if (queryClient.isFetching({ queryKey: threadKey(threadId) })) refreshSoon(['thread']);
    changeThread(threadId, (thread) => ({ [mark]: Math.max(thread[mark], seq) }));
    if (userId === ownId) refreshSoon(COUNTS);
  });

  socket.on('thread:readonly', ({ threadId }) => {
    changeThread(threadId, () => ({ readOnly: true }));
    refreshSoon([...HIRING, 'jobs', 'job', 'blocks']);
  });

  socket.on('thread:changed', () => refreshSoon(HIRING));
}
