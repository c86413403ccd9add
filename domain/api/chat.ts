import type { ProblemBody } from '../problem';
import type { Status } from '../statuses';
import type { Appointment } from './applications';
import type { Instant } from './common';
import type { UserNotification } from './notifications';

export type Message = {
  id: string;
  threadId: string;
  /** 1, 2, 3… within its thread, in commit order and with no gaps. */
  seq: number;
  senderId: string | null;
  text: string;
  sentAt: Instant;
  clientId: string | null;
};

/**
 * `GET /threads` takes `hidden=true` for blocked threads instead of the others, and `closed=true|false`
 * to keep only, or leave out, those of rejected and withdrawn applications.
 */
export type Thread = {
  id: string;
  applicationId: string;
  channelName: string;
  /** When the thread opened, until it has a message. */
  lastMessageAt: Instant;
  lastMessage: Message | null;
  unread: number;
  readOnly: boolean;
  hidden: boolean;
  readSeq: number;
  peerReadSeq: number;
  /** Both are null for a deleted user. */
  peer: { userId: string | null; name: string | null };
  advertId: string;
  advertTitle: string;
  status: Status;
  appointment: Appointment | null;
};

export type MessagePage = { items: Message[]; hasMore: boolean };

export type Ack<T = object> = ({ ok: true } & T) | { ok: false; error: ProblemBody };

export type ClientEvents = {
  'thread:join': (payload: { channelName: string }, ack: (result: Ack) => void) => void;
  'message:send': (
    payload: { threadId: string; text: string; clientId?: string },
    ack: (result: Ack<{ message: Message }>) => void,
  ) => void;
  'thread:read': (payload: { threadId: string; seq: number }, ack: (result: Ack) => void) => void;
  'thread:typing': (payload: { threadId: string }, ack: (result: Ack) => void) => void;
};

export type ServerEvents = {
  'message:new': (payload: { message: Message }) => void;
  'thread:read': (payload: { threadId: string; seq: number; userId: string }) => void;
  'thread:typing': (payload: { threadId: string }) => void;
  'thread:readonly': (payload: { threadId: string }) => void;
  /** The thread opened, was unblocked, or its status or appointment changed: fetch it again. */
  'thread:changed': (payload: { threadId: string }) => void;
  'notification:new': (payload: { notification: UserNotification }) => void;
};
