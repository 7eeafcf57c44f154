import { endpoints, importMappingSchema, projectDetailSchema } from '@pestwork/core';
import { z } from 'zod';

export const projectsKind = {
  name: 'projects',
  schema: endpoints.listProjects.reply.omit({ serverTime: true, databaseId: true }).extend({
    people: z.record(z.string(), projectDetailSchema.omit({ project: true })),
    /** Null until the server has given the list once. */
    listedAt: z.string().nullable(),
  }),
};
export type KnownProjects = z.infer<typeof projectsKind.schema>;

export const linkKind = {
  name: 'link',
  schema: z.object({ clockOffsetMs: z.number(), lastSyncedAt: z.iso.datetime().nullable() }),
};
export type LinkMemory = z.infer<typeof linkKind.schema>;

/** Receipts that are still to be shown to the server, each with its project. */
export const receiptsKind = { name: 'receipts', schema: z.record(z.string(), z.string()) };

const mapViewSchema = z.object({ lat: z.number(), lng: z.number(), zoom: z.number() });
export type MapView = z.infer<typeof mapViewSchema>;

const flag = z.boolean().default(false);

/** Each has a default, so a new one needs no migration. */
export const preferencesKind = {
  name: 'preferences',
  schema: z.object({
    aircraftId: z.string().nullable().default(null),
    /** The user has been reminded once to give an aircraft ID. */
    aircraftReminded: flag,
    mapViews: z.record(z.string(), mapViewSchema).catch({}),
    satellite: flag,
    /** The user has been told who will see their position. */
    locationExplained: flag,
    /** The user answered "Not now" when asked for their position. */
    locationPutOff: flag,
    /** Location sharing was turned off, and the server has yet to hear. */
    sharingOffUnsent: flag,
    /** The user has closed the hint to add the browser app to the Home Screen. */
    installHintSeen: flag,
    /** The time of the last restore of the server whose notice the user has closed. */
    restoreSeen: z.string().nullable().default(null),
    /** The columns and unit last chosen by hand, with what identifies that list. */
    importChoice: z
      .object({
        headings: z.array(z.string()),
        areas: z.array(z.string()),
        mapping: importMappingSchema.pick({ columns: true, areaUnit: true }),
      })
      .nullable()
      .catch(null),
  }),
};
export type AccountPreferences = z.infer<typeof preferencesKind.schema>;
