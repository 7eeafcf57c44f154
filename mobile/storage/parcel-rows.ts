import { parcelSchema, type Parcel } from '@pestwork/core';
import { z } from 'zod';

const cachedFields = parcelSchema.keyof().exclude(['projectId']).options;

// At 20,000 parcels a chunk is about 150 KB, far below Android's 2 MB an entry.
const CHUNK_COUNT = 64;

export const chunkOf = (id: string) =>
  String(
    (id.charCodeAt(id.length - 1) * 31 + id.charCodeAt(id.length - 2) * 7 + id.charCodeAt(id.length - 3)) %
      CHUNK_COUNT || 0,
  );

/** A chunk's stamp is the cursor at which it was written. The header lists the stamp of each. */
export const headerKind = {
  name: 'header',
  schema: z.object({
    cursor: z.string(),
    databaseId: z.string(),
    pulledAt: z.string(),
    stamps: z.record(z.string(), z.string()),
  }),
};
export type Header = z.infer<typeof headerKind.schema>;

/** Field names are given once, which is a third smaller. */
export const chunkKind = {
  name: 'chunk',
  schema: z
    .object({
      stamp: z.string(),
      fields: z.array(z.string()),
      rows: z.array(z.custom<unknown[]>(Array.isArray)),
    })
    .refine(({ fields, rows }) => rows.every((row) => row.length === fields.length)),
};
type Chunk = z.infer<typeof chunkKind.schema>;

export const toChunk = (parcels: readonly Parcel[], stamp: string): Chunk => ({
  stamp,
  fields: cachedFields,
  rows: parcels.map((parcel) => cachedFields.map((field) => parcel[field])),
});

/** A field that was declared after the chunk was written reads as null. */
export function fromChunk({ fields, rows }: Chunk, projectId: string) {
  const blank = { projectId, ...Object.fromEntries(cachedFields.map((field) => [field, null])) };
  return rows.map((row) => {
    const parcel: Record<string, unknown> = { ...blank };
    fields.forEach((field, at) => (parcel[field] = row[at]));
    return parcel as Parcel;
  });
}
