import { readdirSync, readFileSync } from 'node:fs';

const folder = new URL('../../mobile/i18n/', import.meta.url);

const merge = (base, part) =>
  typeof base === 'object' && typeof part === 'object'
    ? { ...base, ...Object.fromEntries(Object.keys(part).map((key) => [key, merge(base[key], part[key])])) }
    : part;

/** The app's texts in one language. */
export const wordsIn = (language: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(`${language}.json`))
    .map((name) => JSON.parse(readFileSync(new URL(name, folder), 'utf8')))
    .reduce(merge);
