import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** Where tokens are kept: the keychain or keystore. */
export const vault: StateStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};

/** A phone runs one copy of the app, so nothing else changes the vault. */
export const onChangeElsewhere: (key: string, listener: () => void) => void = () => undefined;
