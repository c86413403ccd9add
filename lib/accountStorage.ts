import AsyncStorage from '@react-native-async-storage/async-storage';

import { type Observable, observable } from './observable';

const PREFIX = 'account:';
const prefixOf = (userId: string) => `${PREFIX}${userId}:`;

let owner: string | null = null;
let values = new Map<string, Observable<unknown>>();

/** A value on this device for the signed-in account, such as a draft. `undefined` removes it. */
export function storedValue<T>(name: string): Observable<T | undefined> {
  return (values.get(name) ?? track(name, undefined)) as Observable<T | undefined>;
}

function track(name: string, initial: unknown) {
  const userId = owner;
  const value = observable(initial);
  value.subscribe(() => {
    // A late write must not bring back what a sign-out erased.
    if (!userId || owner !== userId) return;
    const key = prefixOf(userId) + name;
    void (value.get() === undefined
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify(value.get())));
  });
  values.set(name, value);
  return value;
}

const accountKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** Loads this account's values, and erases whatever another account left behind. */
export async function openAccountStorage(userId: string) {
  const prefix = prefixOf(userId);
  const keys = await accountKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(prefix)));
  const entries = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
  owner = userId;
  values = new Map();
  for (const [key, json] of entries) if (json) track(key.slice(prefix.length), JSON.parse(json));
}

export async function closeAccountStorage({ erase }: { erase: boolean }) {
  owner = null;
  values = new Map();
  if (erase) await AsyncStorage.multiRemove(await accountKeys());
}
