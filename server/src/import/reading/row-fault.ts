import {
  perParcelText,
  readProblem,
  rowProblems,
  type ImportField,
  type RowError,
  type RowProblem,
} from '@pestwork/core';
import type { z } from 'zod';
import { listColumns } from '../../spreadsheets/labels';

type Details = Pick<RowError, 'limit' | 'otherRow' | 'other'>;

/** Thrown by the reader of a cell to refuse its row. */
export class RowFault extends Error {
  constructor(
    readonly field: ImportField,
    readonly code: RowProblem,
    readonly details: Details = {},
  ) {
    super(code);
  }
}

export function attempt<Value>(read: () => Value): Value | RowFault {
  try {
    return read();
  } catch (error) {
    if (error instanceof RowFault) return error;
    throw error;
  }
}

export const fieldLabels: Record<ImportField, string> = {
  code: 'Parcel code',
  ...perParcelText((name) => listColumns[name].heading[1]),
  province: 'Province',
  county: 'County',
  town: 'Town (읍면)',
  village: 'Village',
  mountain: 'Mountain mark (산)',
  lot: 'Lot',
  subLot: 'Sub-lot',
  unit: 'Unit',
  area: 'Area',
  lat: 'Latitude',
  lng: 'Longitude',
  polygon: 'Polygon',
  assignee: 'Assignee e-mail',
};

const MOST_CHARACTERS_SHOWN = 60;

export function shorten(text: string) {
  const characters = Array.from(text.slice(0, MOST_CHARACTERS_SHOWN * 2 + 1));
  return characters.length > MOST_CHARACTERS_SHOWN
    ? `${characters.slice(0, MOST_CHARACTERS_SHOWN).join('')}…`
    : text;
}

export function toRowError(row: number, { field, code, details }: RowFault, cellText = ''): RowError {
  const value = shorten(cellText);
  const cause = rowProblems[code].replace(/{{(\w+)}}/, (_, name: keyof Details) => String(details[name]));
  const subject = value ? `${fieldLabels[field]} "${value}"` : fieldLabels[field];
  return { row, code, message: `${subject} ${cause}.`, field, value, ...details };
}

/** Holds an imported value to the same schema as a typed one. */
export function checked<Value>(field: ImportField, schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problem = readProblem(result.error.issues[0]?.message ?? '');
  throw new RowFault(field, problem?.name ?? 'required', { limit: problem?.limit });
}
