import { queuedKinds } from './002-queued-kinds';

/** For each kind of value whose shape changed, by name: the new value from the old. Never edit a released one. */
type Step = Partial<Record<string, (old: never) => unknown>>;

const steps: Step[] = [queuedKinds];

export const FORMAT = steps.length + 1;

/**
 * Values are migrated as they are read, and stored in the new format when they next change. An upgrade thus
 * writes nothing, so neither a kill nor a full phone can leave it half done.
 */
export const migrate = (name: string, value: unknown, format: number) =>
  steps.slice(format - 1).reduce((old, step) => step[name]?.(old as never) ?? old, value);
