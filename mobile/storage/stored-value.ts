import { z } from 'zod';
import { FORMAT, migrate } from './migrations';

/** One kind of value on the phone. Migrations know it by its name. */
export interface StoredKind<T> {
  name: string;
  schema: z.ZodType<T>;
}

const envelopeSchema = z.object({ format: z.int().min(2), value: z.unknown() });

export const encode = (value: unknown) => JSON.stringify({ format: FORMAT, value });

/** Undefined for a text that is damaged, or that a later release wrote. */
export function decode<T>({ name, schema }: StoredKind<T>, text: string | null | undefined): T | undefined {
  if (!text) return undefined;
  try {
    const stored: unknown = JSON.parse(text);
    const { format, value } = envelopeSchema.safeParse(stored).data ?? { format: 1, value: stored };
    return format > FORMAT ? undefined : schema.parse(migrate(name, value, format));
  } catch {
    return undefined;
  }
}
