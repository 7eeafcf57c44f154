import { z } from 'zod';
import { limits } from '../limits';
import { metresBetween } from '../rules/geography';
import { areaField, optionalText, parcelLatField, parcelLngField, requiredText } from './fields';

/**
 * The optional texts that describe a parcel, each with its greatest length. The API, the rows, edits and
 * the next round all follow this one table.
 */
export const parcelTextLimits = { address: 200, grower: 100, growerPhone: 40, caution: 1000 } as const;

export type ParcelText = keyof typeof parcelTextLimits;
export const parcelTexts = Object.keys(parcelTextLimits) as ParcelText[];

export function perParcelText<Value>(valueOf: (name: ParcelText) => Value) {
  const values = {} as Record<ParcelText, Value>;
  for (const name of parcelTexts) values[name] = valueOf(name);
  return values;
}

/** What a parcel is, whatever has been done on it and by whom. */
export const parcelDetailsSchema = z.object({
  code: z.string(),
  ...perParcelText(() => z.string().nullable()),
  areaM2: z.number(),
  lat: z.number(),
  lng: z.number(),
  polygonWkt: z.string().nullable(),
});
export type ParcelDetails = z.infer<typeof parcelDetailsSchema>;

/** The details as a person types them. An outline comes only from an import. */
export const parcelFieldsSchema = z.object({
  code: requiredText(limits.parcelCode),
  ...perParcelText((name) => optionalText(parcelTextLimits[name])),
  areaM2: areaField,
  lat: parcelLatField,
  lng: parcelLngField,
});

export type GivenDetails = Pick<ParcelDetails, 'code' | 'areaM2' | 'lat' | 'lng'> & Partial<ParcelDetails>;

/** The details alone, with null for those that are left out. */
export const detailsOf = (given: GivenDetails): ParcelDetails => ({
  code: given.code,
  ...perParcelText((name) => given[name] ?? null),
  areaM2: given.areaM2,
  lat: given.lat,
  lng: given.lng,
  polygonWkt: given.polygonWkt ?? null,
});

/** An edit keeps what it leaves out, except that a new position drops the outline. */
export function editedDetails(before: ParcelDetails, edit: Partial<z.output<typeof parcelFieldsSchema>>) {
  const sent = Object.entries<unknown>(edit).filter(([, value]) => value !== undefined);
  const after = detailsOf({ ...before, ...Object.fromEntries(sent) });
  return after.lat === before.lat && after.lng === before.lng ? after : { ...after, polygonWkt: null };
}

const SAME_SPOT_METRES = 10;

export const isSamePaddy = (a: ParcelDetails, b: ParcelDetails) =>
  (a.address !== null && a.address === b.address) || metresBetween(a, b) < SAME_SPOT_METRES;
