import type { Parcel } from '../api/parcels';
import { groupBy } from './group-by';
import { koreanDay } from './korean-time';
import { plainText, type Addressed } from './places';
import { groupByVillage } from './villages';

type Credited = Pick<Parcel, 'status' | 'assigneeId' | 'completedBy'>;

export interface Grown {
  grower?: string | null;
  growerPhone?: string | null;
}

export type Groupable = Credited & Addressed & Grown & Pick<Parcel, 'completedAt'>;

export interface ParcelGroup<T> {
  /** A user's id, a village's name, a grower's name with their phone, or a Korean day. Null holds the rest. */
  key: string | null;
  /** As `key`, but a grower's name stands alone. */
  name: string | null;
  /** A grower's, as it was written. */
  phone?: string | null;
  parcels: T[];
}

/** Stands for the user's id on work done by an account that has since been deleted. */
export const DELETED_PILOT = 'deleted';

/** Work counts for whoever did it. The assignee only says who does what is left. */
export const creditedTo = ({ status, completedBy, assigneeId }: Credited) =>
  status === 'completed' ? (completedBy ?? DELETED_PILOT) : assigneeId;

/** One spelling of a number, whether written with +82 or stored by a spreadsheet without its first 0. */
export const phoneDigits = (phone: string) =>
  plainText(phone)
    .replace(/^\+ ?82/, '')
    .replace(/\D/g, '')
    .replace(/^(?=[1-9]\d{8,9}$)/, '0');

const byKey = (a: { key: string | null }, b: { key: string | null }) =>
  b.key === null || (a.key !== null && a.key < b.key) ? -1 : 1;

const keyedBy = <T>(parcels: Iterable<T>, keyOf: (parcel: T) => string | null): ParcelGroup<T>[] =>
  [...groupBy(parcels, keyOf)].map(([key, within]) => ({ key, name: key, parcels: within })).sort(byKey);

/** Groups by what a text says, reading each of its spellings once. */
function groupByMeaning<T>(
  parcels: Iterable<T>,
  textOf: (parcel: T) => string | null | undefined,
  read: (text: string) => string,
) {
  const spellings = groupBy(groupBy(parcels, textOf), ([text]) => (text ? read(text) : ''));
  return new Map([...spellings].map(([meaning, alike]) => [meaning, alike.flatMap(([, within]) => within)]));
}

/** Namesakes with different phones are different growers. A name with only one phone needs it only once. */
export const groupByGrower = <T extends Grown>(parcels: Iterable<T>): ParcelGroup<T>[] =>
  [...groupByMeaning(parcels, ({ grower }) => grower, plainText)]
    .flatMap(([name, named]) => {
      const phones = groupByMeaning(named, ({ growerPhone }) => growerPhone, phoneDigits);
      const known = [...phones.keys()].filter(Boolean);
      const growers = name && known.length === 1 ? new Map([[known.join(), named]]) : phones;
      return [...growers].map(([digits, within]) => ({
        key: `${name} ${digits}`.trim() || null,
        name: name || null,
        phone: (digits && phones.get(digits)?.[0]?.growerPhone) || null,
        parcels: within,
      }));
    })
    .sort(byKey);

export const groupings = ['pilot', 'village', 'grower', 'day'] as const;
export type Grouping = (typeof groupings)[number];

/** Every parcel is in exactly one group. Groups come in order of key, with the rest last. */
export function groupParcels<T extends Groupable>(by: Grouping, parcels: Iterable<T>): ParcelGroup<T>[] {
  switch (by) {
    case 'pilot':
      return keyedBy(parcels, creditedTo);
    case 'village':
      return groupByVillage(parcels).map((village) => ({ key: village.name, ...village }));
    case 'grower':
      return groupByGrower(parcels);
    case 'day':
      return keyedBy(parcels, ({ completedAt }) => completedAt && koreanDay(completedAt));
  }
}
