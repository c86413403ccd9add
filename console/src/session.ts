import type { SignedIn } from '../../domain/api/accounts';

const listeners = new Set<() => void>();

// Session storage ends with the tab, so a shared computer keeps no way into the documents.
let current = JSON.parse(sessionStorage.getItem('reviewer') ?? 'null') as SignedIn | null;

let endedByServer = false;

export const session = {
  read: () => current,
  wasEndedByServer: () => endedByServer,
  write(next: SignedIn | null, { byServer = false } = {}) {
    current = next;
    endedByServer = byServer;
    sessionStorage.setItem('reviewer', JSON.stringify(next));
    listeners.forEach((listener) => listener());
  },
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
