import { randomUUID } from 'expo-crypto';

import type { Outgoing } from '@/domain/transcript';
import { refreshQueries } from '@/hooks/queryKeys';
import { useStored } from '@/hooks/useStored';
import { storedValue } from '@/lib/accountStorage';
import { asProblem } from '@/lib/http';
import { observable } from '@/lib/observable';
import { session } from '@/lib/session';
import { showProblem } from '@/lib/toast';
import { emitMessage } from '@/services/chatEvents';

import { acceptMessage } from './messageCache';

const NONE: Outgoing[] = [];
const outboxName = (threadId: string) => `outbox:${threadId}`;

/** The `clientId`s awaiting an answer. It is not stored, so a restart leaves their messages failed. */
export const awaitingAck = observable<readonly string[]>([]);

export const useOutbox = (threadId: string) => useStored(outboxName(threadId), NONE)[0];

export const useDraft = (threadId: string) => useStored(`draft:${threadId}`, '');

export function dropOutgoing(threadId: string, clientId: string | null) {
  const outbox = storedValue<Outgoing[]>(outboxName(threadId));
  const rest = outbox.get()?.filter((outgoing) => outgoing.clientId !== clientId);
  outbox.set(rest?.length ? rest : undefined);
}

/** A retry repeats the `clientId`, so the server stores the message once however often it is sent. */
export async function transmit(threadId: string, outgoing: Outgoing) {
  const { clientId } = outgoing;
  const { userId } = session.get();
  awaitingAck.set([...awaitingAck.get(), clientId]);
  try {
    const message = await emitMessage(threadId, outgoing);
    if (session.get().userId !== userId) return;
    acceptMessage(message);
    dropOutgoing(threadId, clientId);
  } catch (error) {
    // The bubble itself says "Not sent"; only a refusal has more to explain.
    if (asProblem(error).code === 'unavailable') return;
    showProblem(error);
    void refreshQueries('thread');
  } finally {
    awaitingAck.set(awaitingAck.get().filter((id) => id !== clientId));
  }
}

export function postMessage(threadId: string, text: string) {
  const outgoing = { clientId: randomUUID(), text, writtenAt: new Date().toISOString() };
  const outbox = storedValue<Outgoing[]>(outboxName(threadId));
  outbox.set([...(outbox.get() ?? NONE), outgoing]);
  return transmit(threadId, outgoing);
}
