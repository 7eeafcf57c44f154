const sortKey = (code: string) => code.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));

/** A copy in the order people count: A-2 before A-10. Intl's collator is too slow for this on a phone. */
export const sortByCode = <T extends { code: string }>(items: readonly T[]): T[] =>
  items
    .map((item) => ({ item, key: `${sortKey(item.code)} ${item.code}` }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
