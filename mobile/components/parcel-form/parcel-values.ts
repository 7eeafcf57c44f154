import {
  fromM2,
  newParcelSchema,
  parcelFieldsSchema,
  perParcelText,
  readNumber,
  readPlace,
  readTypedArea,
  toM2,
  type AreaUnit,
  type Parcel,
} from '@pestwork/core';
import { z } from 'zod';

const addedFieldsSchema = newParcelSchema.omit({ requestId: true });
export type ParcelFields = z.output<typeof addedFieldsSchema>;

/** The form as typed. `areaM2` is in `unit`; it has the field's name so that its errors land on it. */
export type ParcelValues = Record<keyof ParcelFields, string> & {
  unit: AreaUnit;
  /** The parcel's exact area, which the rounded text stands for until something is typed there. */
  storedAreaM2: number | null;
};

export const areaText = (areaM2: number, unit: AreaUnit) => String(Number(fromM2(areaM2, unit).toFixed(2)));

export const startingValues = (parcel?: Parcel): ParcelValues => ({
  code: parcel?.code ?? '',
  ...perParcelText((name) => parcel?.[name] ?? ''),
  areaM2: parcel ? areaText(parcel.areaM2, 'm2') : '',
  unit: 'm2',
  storedAreaM2: parcel?.areaM2 ?? null,
  lat: String(parcel?.lat ?? ''),
  lng: String(parcel?.lng ?? ''),
});

/** The next parcel of an order is likely the same grower's, in the same village. */
export function followingValues({ grower, growerPhone, address, unit }: ParcelValues): ParcelValues {
  const { district, village } = readPlace(address);
  const place = village ? `${district ?? ''} ${village} `.trimStart() : '';
  return { ...startingValues(), grower, growerPhone, address: place, unit };
}

/** A unit that is typed, as in `300평`, counts over the chosen one. */
export function readArea({
  areaM2,
  unit,
  storedAreaM2,
}: Pick<ParcelValues, 'areaM2' | 'unit' | 'storedAreaM2'>) {
  const typed = readTypedArea(areaM2);
  return storedAreaM2 ?? (typed.value && toM2(typed.value, typed.unit ?? unit));
}

const formSchema = (fields: z.ZodType<ParcelFields>) =>
  z.preprocess(
    (values: ParcelValues) => ({
      ...values,
      areaM2: readArea(values),
      lat: readNumber(values.lat),
      lng: readNumber(values.lng),
    }),
    fields,
  );

export const addingSchema = formSchema(addedFieldsSchema);
export const editingSchema = formSchema(parcelFieldsSchema);
