import { storedValue } from '@/lib/accountStorage';
import { useObservable } from '@/lib/observable';

/** State that survives a restart and goes at sign-out. Setting `undefined` returns it to `fallback`. */
export function useStored<T>(name: string, fallback: T) {
  const stored = storedValue<T>(name);
  const value = useObservable(stored) ?? fallback;
  const update = (change: (current: T) => T) => stored.set(change(stored.get() ?? fallback));
  return [value, stored.set, update] as const;
}
