import {
  correctionSchema,
  creditedTo,
  dayField,
  DELETED_PILOT,
  koreanMinute,
  minuteStart,
  problem,
  type Correction,
  type Parcel,
} from '@pestwork/core';
import { z } from 'zod';

const valuesSchema = correctionSchema
  .pick({ status: true, reason: true, aircraftId: true })
  .extend({ completedBy: z.string().nullable(), minute: z.string() });

export type CorrectionValues = z.input<typeof valuesSchema>;

/** Only then can a field be left empty, to keep what each parcel's record says. */
export const areAllCompleted = (parcels: readonly Parcel[]) =>
  parcels.every(({ status }) => status === 'completed');

/** What all the parcels have, or undefined where they differ. */
export function shared<Value>(parcels: readonly Parcel[], valueOf: (parcel: Parcel) => Value) {
  const [first, ...others] = new Set(parcels.map(valueOf));
  return others.length === 0 ? first : undefined;
}

const recordedMinute = (parcels: readonly Parcel[]) =>
  shared(parcels, ({ completedAt }) => completedAt && koreanMinute(completedAt));

/** The aircraft of this pilot's latest completion. */
export function usualAircraft(all: readonly Parcel[], pilotId: string | null) {
  const flown = all.filter(({ completedBy, aircraftId }) => pilotId && completedBy === pilotId && aircraftId);
  return flown.sort((a, b) => ((a.completedAt ?? '') < (b.completedAt ?? '') ? 1 : -1))[0]?.aircraftId ?? '';
}

export function startingValues(
  parcels: readonly Parcel[],
  all: readonly Parcel[],
  now: number,
): CorrectionValues {
  const credited = shared(parcels, creditedTo) ?? null;
  const completedBy = credited === DELETED_PILOT ? null : credited;
  const flight = areAllCompleted(parcels)
    ? {
        minute: recordedMinute(parcels) ?? '',
        aircraftId: shared(parcels, (parcel) => parcel.aircraftId) ?? '',
      }
    : { minute: koreanMinute(now), aircraftId: usualAircraft(all, completedBy) };
  return { status: 'completed', reason: '', completedBy, ...flight };
}

export const formSchema = (parcels: readonly Parcel[], now: () => number, futureText: string) =>
  valuesSchema.superRefine(({ status, completedBy, minute }, context) => {
    if (status !== 'completed') return;
    const refuse = (field: keyof CorrectionValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (!completedBy && !areAllCompleted(parcels)) refuse('completedBy', problem('required'));
    if (!minute && !areAllCompleted(parcels)) refuse('minute', problem('required'));
    if (minute && !dayField.safeParse(minute.slice(0, 10)).success) refuse('minute', problem('not_date'));
    if (minute > koreanMinute(now())) refuse('minute', futureText);
  });

/** What was not touched is left out, so that a recorded time keeps its seconds. */
export function correctionOf(
  parcels: readonly Parcel[],
  { status, reason, completedBy, minute, aircraftId }: z.output<typeof valuesSchema>,
): Omit<Correction, 'requestId'> {
  const correction = { status, reason, parcels: parcels.map(({ id, version }) => ({ id, version })) };
  if (status !== 'completed') return correction;
  const haveOwnAircraft =
    areAllCompleted(parcels) && shared(parcels, (parcel) => parcel.aircraftId) === undefined;
  return {
    ...correction,
    completedBy,
    completedAt: minute && minute !== recordedMinute(parcels) ? minuteStart(minute) : undefined,
    aircraftId: aircraftId ?? (haveOwnAircraft ? undefined : null),
  };
}
