import { fromM2, parcelFieldsSchema, toM2, type Parcel } from '@pestwork/core';
import { z } from 'zod';

export const typedUnits = ['m2', 'pyeong'] as const;
export type TypedUnit = (typeof typedUnits)[number];

type Fields = z.output<typeof parcelFieldsSchema>;

/** The form as typed. `areaM2` is in `unit`; it has the field's name so that its errors land on it. */
export type ParcelValues = Record<keyof Fields, string> & { unit: TypedUnit };

/** Commas only group thousands: "12,5" is no number, rather than 125. */
export function readNumber(typed: string) {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return undefined;
  return /^-?(\d{1,3}(,\d{3})+|\d*)(\.\d*)?$/.test(text) ? Number(text.replaceAll(',', '')) : NaN;
}

export const areaText = (areaM2: number, unit: TypedUnit) => String(Number(fromM2(areaM2, unit).toFixed(2)));

export const startingValues = (parcel?: Parcel): ParcelValues => ({
  code: parcel?.code ?? '',
  address: parcel?.address ?? '',
  areaM2: parcel ? areaText(parcel.areaM2, 'm2') : '',
  unit: 'm2',
  lat: String(parcel?.lat ?? ''),
  lng: String(parcel?.lng ?? ''),
});

/** An area shown in pyeong is rounded, so an untouched one stands for the stored value, not for its digits. */
export function readArea(typed: string, unit: TypedUnit, parcel?: Parcel) {
  if (parcel && typed === areaText(parcel.areaM2, unit)) return parcel.areaM2;
  const value = readNumber(typed);
  return value && toM2(value, unit);
}

export const parcelFormSchema = (parcel?: Parcel) =>
  z.preprocess(
    ({ code, address, areaM2, unit, lat, lng }: ParcelValues) => ({
      code,
      address,
      areaM2: readArea(areaM2, unit, parcel),
      lat: readNumber(lat),
      lng: readNumber(lng),
    }),
    parcelFieldsSchema,
  );

/** Only what was edited is sent, so that an import made meanwhile is not undone. */
export function editedFields(parcel: Parcel, { lat, lng, ...details }: Fields): Partial<Fields> {
  const edited = Object.entries(details).filter(([name, value]) => parcel[name as keyof Fields] !== value);
  return { ...Object.fromEntries(edited), ...((lat !== parcel.lat || lng !== parcel.lng) && { lat, lng }) };
}
