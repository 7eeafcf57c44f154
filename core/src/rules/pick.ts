export function pick<Source, Key extends keyof Source>(source: Source, keys: readonly Key[]) {
  const picked = {} as Pick<Source, Key>;
  for (const key of keys) picked[key] = source[key];
  return picked;
}
