import { parcelTitle, type Addressed } from './places';

const sortKey = (text: string) => text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));

/** A copy in the order people count: A-2 before A-10. Intl's collator is too slow for this on a phone. */
const sortAsCounted = <T extends { code: string }>(items: readonly T[], textOf: (item: T) => string): T[] =>
  items
    .map((item) => ({ item, key: `${sortKey(textOf(item))} ${item.code}` }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);

export const sortByCode = <T extends { code: string }>(items: readonly T[]) =>
  sortAsCounted(items, ({ code }) => code);

/** By village, then by lot. */
export const sortByTitle = <T extends Addressed & { code: string }>(items: readonly T[]) =>
  sortAsCounted(items, parcelTitle);
