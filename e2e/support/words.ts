import { readFileSync } from 'node:fs';

/** The app's texts in one language. */
export const wordsIn = (language: string) =>
  JSON.parse(readFileSync(new URL(`../../mobile/i18n/${language}.json`, import.meta.url), 'utf8'));
