import type { SignedIn } from '../../domain/api/accounts';

const listeners = new Set<() => void>();

// Session storage ends with the tab, so a shared computer keeps no way into the documents.
let current = JSON.parse(sessionStorage.getItem('reviewer') ?? 'null') as SignedIn | null;

export const session = {
  read: () => current,
  write(next: SignedIn | null) {
    current = next;
    sessionStorage.setItem('reviewer', JSON.stringify(next));
    listeners.forEach((listener) => listener());
  },
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
