import { z } from 'zod';
import { limits } from '../limits';
import { koreaBounds } from '../rules/geography';
import { problem } from './problems';

// Control characters other than tab and line breaks, and half surrogates: PostgreSQL and .xlsx refuse them.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF\uFFFE\uFFFF]/u;

/** A broken bound is left for `parseInput` to word. */
const missingOr = (otherwise?: string) => ({
  error({ input, code }: { input: unknown; code: string }) {
    if (input == null || input === '') return problem('required');
    return code === 'too_big' || code === 'too_small' ? undefined : otherwise;
  },
});

const fitsCodePoints = (text: string, most: number) =>
  text.length <= most || (text.length <= most * 2 && [...text].length <= most);

/** Trimmed, NFC, and counted in code points. */
const text = (most: number) =>
  z
    .string(missingOr())
    .trim()
    .normalize('NFC')
    .refine((value) => fitsCodePoints(value, most), problem('too_long', most))
    .refine((value) => !UNSTORABLE.test(value), problem('bad_characters'));

export const requiredText = (most: number) => text(most).min(1, problem('required'));

/** Blank becomes null; left out stays undefined, which a PATCH reads as "keep". */
export const optionalText = (most: number) =>
  text(most)
    .nullable()
    .transform((value) => value || null)
    .optional();

export const idField = z.string(missingOr()).regex(/^[\w-]{1,64}$/, 'is not an id');

export const emailField = requiredText(254)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, problem('not_email'));

export const passwordField = z
  .string(missingOr())
  .min(1, problem('required'))
  .max(limits.passwordMax, problem('too_long', limits.passwordMax))
  .normalize('NFC');

export const newPasswordField = passwordField.min(
  limits.passwordMin,
  problem('too_short', limits.passwordMin),
);

export const dayField = z.iso.date(missingOr(problem('not_date'))).startsWith('20', problem('not_date'));

export const instantField = z.iso.datetime({
  offset: true,
  ...missingOr('is not an ISO 8601 time with a zone'),
});

const number = z.number(missingOr(problem('not_number')));

export const positiveField = (least: number, most: number) =>
  number.min(least, problem('not_positive')).max(most, problem('too_big', most));

// Anything smaller would be stored as 0 hundredths of a m².
export const areaField = positiveField(0.005, limits.areaM2);

export const parcelLatField = number
  .min(koreaBounds.south, problem('latitude_range'))
  .max(koreaBounds.north, problem('latitude_range'));

export const parcelLngField = number
  .min(koreaBounds.west, problem('longitude_range'))
  .max(koreaBounds.east, problem('longitude_range'));

/** A phone can be anywhere, unlike a parcel. */
export const phoneLatField = number.min(-90).max(90);
export const phoneLngField = number.min(-180).max(180);

/** A check for an object with two day fields; it passes when either is left out. */
export const daysInOrder = <Start extends string, End extends string>(start: Start, end: End) =>
  z.refine<Partial<Record<Start | End, string>>>(
    (days) => {
      const [first, last]: unknown[] = [days[start], days[end]];
      return typeof first !== 'string' || typeof last !== 'string' || !last || first <= last;
    },
    { path: [end], error: problem('end_before_start'), when: ({ value }) => value instanceof Object },
  );

/** On the replies that a phone polls: it corrects its clock and notices a restored database. */
export const serverStampSchema = z.object({ serverTime: z.string(), databaseId: z.string() });
export type ServerStamp = z.infer<typeof serverStampSchema>;

/** The server's signed word on a write. The part before `~` names the write; the rest, what it did. */
export const receiptField = z.string().regex(/^[\w.~-]+$/, 'is not a receipt');

export const lastReceiptField = receiptField
  .optional()
  .describe('Your latest receipt in this project. By it the server notices that it was put back in time.');

/** Receipts of one project sort in the order of their writes. */
export const lastReceiptOf = (receipts: readonly string[]) =>
  receipts.reduce((last, receipt) => (receipt > last ? receipt : last), '').split('~', 1)[0] || undefined;

export const restoreSchema = z.object({
  restoredAt: z.string().describe('When the database was restored, or found to have been'),
  backupAt: z.string().describe('The last action that the backup holds'),
});
export type Restore = z.infer<typeof restoreSchema>;
