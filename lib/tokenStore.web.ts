import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session';

export const tokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (value: string) => AsyncStorage.setItem(KEY, value),
  clear: () => AsyncStorage.removeItem(KEY),
};
