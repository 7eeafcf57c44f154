/** Makes so many calls at once. */
export const times = <Result>(count: number, make: (at: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, at) => make(at)));

export const countOf = (answers: unknown[], wanted: unknown) =>
  answers.filter((answer) => answer === wanted).length;

/** Holds whoever awaits `opened` until `open` is called. */
export function gate() {
  let open!: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open };
}
