import type { Tray } from './types';

const shown = new Map<string, Notification>();
const tapListeners = new Set<(path: string) => void>();

// Safari on iPhone has no Notification outside a home-screen app.
const requestPermission = async () =>
  'Notification' in window && (await Notification.requestPermission()) === 'granted';

export const tray: Tray = {
  isPermitted: async () => 'Notification' in window && Notification.permission === 'granted',

  requestPermission,

  async show({ id, title, body, path }) {
    const notification = new Notification(title, { body, tag: id });
    shown.set(id, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListeners.forEach((open) => open(path));
    };
  },

  onTap(open) {
    tapListeners.add(open);
    return () => void tapListeners.delete(open);
  },

  async clear() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },

  // Once denied, only the browser's own settings can allow them.
  canOfferPermission: () => 'Notification' in window && Notification.permission === 'default',

  offerPermission: requestPermission,
};
