import type { Language } from '@dms/domain/core';
import { create } from 'zustand';
import { deviceShelf } from '../storage/shelves';

const useChoice = create<{ language: Language }>(() => ({
  language: deviceShelf.getItem('language') === 'hi' ? 'hi' : 'en',
}));

export const useLanguage = () => useChoice((choice) => choice.language);
export const currentLanguage = () => useChoice.getState().language;

export function setLanguage(language: Language) {
  deviceShelf.setItem('language', language);
  useChoice.setState({ language });
}
