import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import { fetchThread, listThreads, type ThreadShelf } from '@/services/chat';

import { catchUp, forgetHistory, loadEarlier, messagesKey } from './messageCache';

export const threadKey = (id: string) => ['thread', id];

export const useThreads = (shelf: ThreadShelf) =>
  usePagedQuery({
    queryKey: ['threads', shelf],
    fetchPage: (cursor) => listThreads(shelf, cursor),
    persist: true,
  });

export const useThread = (id: string) =>
  useQuery({ queryKey: threadKey(id), queryFn: () => fetchThread(id), meta: { persist: true } });

export function useMessages(threadId: string) {
  useEffect(() => () => forgetHistory(threadId), [threadId]);
  return useQuery({
    queryKey: messagesKey(threadId),
    queryFn: () => catchUp(threadId),
    meta: { persist: true },
  });
}

export const useEarlierMessages = (threadId: string) =>
  useMutation({ mutationFn: () => loadEarlier(threadId) });
