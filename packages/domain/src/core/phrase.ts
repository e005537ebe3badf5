export const languages = ['en', 'hi'] as const;
export type Language = (typeof languages)[number];

/** One sentence in every language, so that a missing translation does not compile. */
export type Phrase = Record<Language, string>;

export const phrase = (en: string, hi: string): Phrase => ({ en, hi });
