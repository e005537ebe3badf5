import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { BulkShelf, Shelf } from './types';

const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function storageKey(): string {
  const kept = SecureStore.getItem('storageKey', keychain);
  if (kept) return kept;
  // MMKV takes 32 bytes of text, which is what 24 bytes make in base 64.
  const made = btoa(String.fromCharCode(...getRandomBytes(24)));
  SecureStore.setItem('storageKey', made, keychain);
  return made;
}

const encryptionKey = storageKey();

function openShelf(id: string): Shelf {
  const store = createMMKV({ id, encryptionKey, encryptionType: 'AES-256' });
  return {
    getItem: (key) => store.getString(key) ?? null,
    setItem: (key, value) => store.set(key, value),
    removeItem: (key) => void store.remove(key),
    clear: () => store.clearAll(),
  };
}

export const deviceShelf = openShelf('device');
export const draftShelf = openShelf('drafts');
export const cacheShelf: BulkShelf = openShelf('cache');

export const tokenVault = {
  read: () => SecureStore.getItem('token', keychain) || null,
  write: (token: string | null) => SecureStore.setItem('token', token ?? '', keychain),
};
