import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import type { Thread } from '@/domain/api/chat';
import { liveSocket } from '@/lib/chat/socket';
import { useObservable } from '@/lib/observable';

const TYPING_EVERY_MS = 2500;
const TYPING_SHOWN_MS = 4000;
const READ_AFTER_MS = 150;

const ignoreAck = () => undefined;
const watchFocus = (listener: () => void) => focusManager.subscribe(listener);

export const useAppInFront = () => useSyncExternalStore(watchFocus, () => focusManager.isFocused());

/** Tells the server how far the user has read, while the thread is really in sight. */
export function useReadReceipt({ id, readSeq }: Thread, seenSeq: number) {
  const socket = useObservable(liveSocket);
  const focused = useIsFocused();
  const inFront = useAppInFront();
  useEffect(() => {
    if (!socket || !focused || !inFront || seenSeq <= readSeq) return;
    // One receipt covers a burst of messages.
    const timer = setTimeout(
      () => socket.emit('thread:read', { threadId: id, seq: seenSeq }, ignoreAck),
      READ_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [socket, focused, inFront, id, readSeq, seenSeq]);
}

export function usePeerTyping({ id, channelName, peer }: Thread) {
  const socket = useObservable(liveSocket);
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    if (!socket) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function started({ threadId }: { threadId: string }) {
      if (threadId !== id) return;
      setTyping(true);
      clearTimeout(timer);
      timer = setTimeout(() => setTyping(false), TYPING_SHOWN_MS);
    }
    function finished({ message }: { message: { threadId: string; senderId: string | null } }) {
      if (message.threadId === id && message.senderId === peer.userId) setTyping(false);
    }
    socket.emit('thread:join', { channelName }, ignoreAck);
    socket.on('thread:typing', started).on('message:new', finished);
    return () => {
      socket.off('thread:typing', started).off('message:new', finished);
      clearTimeout(timer);
      setTyping(false);
    };
  }, [socket, id, channelName, peer.userId]);
  return typing;
}

export function useTypingSignal(threadId: string) {
  const lastAt = useRef(0);
  return () => {
    if (Date.now() - lastAt.current < TYPING_EVERY_MS) return;
    lastAt.current = Date.now();
    liveSocket.get()?.emit('thread:typing', { threadId }, ignoreAck);
  };
}
