import type { AreaUnit, Download, GivenDetails } from '@pestwork/core';
import type { PickedFile } from '../api-client';

/** The stand-in's workbooks are JSON. */
export const downloadOf = (name: string, content: unknown): Download => ({
  name: `${name}.xlsx`,
  bytes: new TextEncoder().encode(JSON.stringify(content)),
});

export interface ParcelSheet {
  /** Null when the sheet does not say. */
  unit: AreaUnit | null;
  rows: (Omit<GivenDetails, 'areaM2' | 'polygonWkt'> & { area: number })[];
}

const SCHEME = 'data:application/json,';

/** What the stand-in imports in place of an .xlsx file. */
export const listFile = (sheet: ParcelSheet, name = 'parcels.xlsx'): PickedFile => ({
  name,
  part: { uri: SCHEME + JSON.stringify(sheet), name, type: 'application/json' },
});

export const sheetIn = ({ part }: PickedFile) =>
  'uri' in part && part.uri.startsWith(SCHEME)
    ? (JSON.parse(part.uri.slice(SCHEME.length)) as ParcelSheet)
    : undefined;
