import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
const INSTALLED = 'device:installed';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so the mark tells whose tokens these are.
  read: async () => ((await AsyncStorage.getItem(INSTALLED)) ? SecureStore.getItemAsync(KEY, options) : null),
  async write(value: string) {
    await SecureStore.setItemAsync(KEY, value, options);
    await AsyncStorage.setItem(INSTALLED, 'yes');
  },
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
