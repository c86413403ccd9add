import { randomUUID } from 'expo-crypto';

import type { UserNotification } from '@/domain/api/notifications';

import { tray } from './tray';
import type { Banner } from './types';

type Receiver = (notification: UserNotification) => void;

export interface PushGateway {
  /** Asks for permission. Null when it is denied. */
  register(): Promise<string | null>;
  /** Hears each notification, whatever the permission. Returns a function that stops listening. */
  onReceive(handler: Receiver): () => void;
}

const receivers = new Set<Receiver>();
let token: string | undefined;

/** With no vendor, the socket and the poll call `deliver`, and the device shows the banner itself. */
class LocalPushGateway implements PushGateway {
  async register() {
    return (await tray.requestPermission()) ? (token ??= `local:${randomUUID()}`) : null;
  }

  onReceive(handler: Receiver) {
    receivers.add(handler);
    return () => void receivers.delete(handler);
  }

  async deliver(notification: UserNotification, banner: Banner | null) {
    receivers.forEach((receive) => receive(notification));
    if (banner && (await tray.isPermitted())) await tray.show(banner);
  }
}

export const pushGateway = new LocalPushGateway();
