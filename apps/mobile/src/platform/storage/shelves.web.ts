import { clear, del, get, set } from 'idb-keyval';
import type { BulkShelf, Shelf } from './types';

const openShelf = (prefix: string): Shelf => ({
  getItem: (key) => localStorage.getItem(prefix + key),
  setItem: (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: (key) => localStorage.removeItem(prefix + key),
  clear() {
    for (const key of Object.keys(localStorage)) if (key.startsWith(prefix)) localStorage.removeItem(key);
  },
});

export const deviceShelf = openShelf('device/');
export const draftShelf = openShelf('drafts/');

// A whole catalog outgrows local storage.
export const cacheShelf: BulkShelf = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  clear: () => clear(),
};

export const tokenVault = {
  read: () => localStorage.getItem('token'),
  write: (token: string | null) => (token ? localStorage.setItem('token', token) : localStorage.removeItem('token')),
};
