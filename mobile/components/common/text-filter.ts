const fold = (text: string) => text.normalize('NFC').toLowerCase();

/** Gives a test that passes when every typed word is in one of the texts, in any letter case. */
export function textFilter(typed: string) {
  const words = fold(typed).split(/\s+/).filter(Boolean);
  return (...texts: (string | null | undefined)[]) => {
    if (words.length === 0) return true;
    const haystack = texts.join(' ').toLowerCase();
    return words.every((word) => haystack.includes(word));
  };
}
