import type { Message } from '@/domain/api/chat';
import { Problem } from '@/domain/problem';
import type { Outgoing } from '@/domain/transcript';
import { accountSocket } from '@/lib/chat/socket';

const ACK_TIMEOUT_MS = 8000;

export async function emitMessage(threadId: string, { text, clientId }: Outgoing): Promise<Message> {
  const socket = accountSocket();
  if (!socket) throw new Problem('unavailable');
  const ack = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck('message:send', { threadId, text, clientId })
    .catch(() => {
      // After a tunnel, a dead connection looks open until its heartbeat is missed. Replace it now.
      if (socket.connected) socket.io.engine.close();
      throw new Problem('unavailable');
    });
  if (!ack.ok) throw new Problem(ack.error.code, undefined, ack.error.params);
  return ack.message;
}
