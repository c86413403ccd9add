import type { Status, Verification } from '../statuses';
import type { Instant } from './common';

export type NotificationKind = 'status' | 'appointment' | 'application' | 'message' | 'verification';

/**
 * A thread has one unread `message` notification. Each further message renews it, with the same `id`
 * and a later `createdAt`.
 */
export type UserNotification = {
  id: string;
  kind: NotificationKind;
  applicationId?: string;
  threadId?: string;
  status?: Status;
  verification?: Verification;
  /** For `appointment`: called off, where otherwise it was moved. */
  cancelled?: boolean;
  advertTitle?: string;
  /** The other party; null for a deleted user. */
  peerName?: string | null;
  createdAt: Instant;
  readAt: Instant | null;
};

/** `GET /me/badges`: unread messages in listed threads, and unread notifications of the other kinds. */
export type Badges = { messages: number; applications: number; verification: number };
