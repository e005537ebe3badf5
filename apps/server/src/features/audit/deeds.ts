import { nameOf, type Language, type Route } from '@dms/domain/core';

/** The words for what each command does, from the routes that declare them. */
export function deedsOf(routes: Route[]) {
  const deeds = new Map(routes.flatMap((route) => (route.deed ? [[nameOf(route), route.deed] as const] : [])));
  return {
    describe: (action: string, language: Language): string => deeds.get(action)?.[language] ?? action,
    /** The commands whose wording, in any language, holds a word. */
    mentioning: (word: string): string[] =>
      [...deeds]
        .filter(([, { en, hi }]) => `${en} ${hi}`.toLowerCase().includes(word.toLowerCase()))
        .map(([name]) => name),
  };
}
export type Deeds = ReturnType<typeof deedsOf>;
