import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@seamlight/core';

export function createStorage(): KeyValueStorage {
  return {
    readAll: async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    write: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  };
}
