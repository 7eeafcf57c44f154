import { pick, workFields, type Parcel } from '@pestwork/core';
import { updateParcelRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { ProjectWrite } from './project-write';
import { trailAfter, type Trailed } from './trail';

const recordColumns = [...workFields, 'reportedBy', 'reportedAt'] as const;

export interface WorkStep {
  before: Trailed;
  after: Parcel;
  /** For work that comes back after a restore: the trail that it had. */
  trail?: string;
}

export const workRowOf = (
  { before, after, trail = trailAfter(before, after) }: WorkStep,
  changeNumber: number,
) => Object.assign(pick(after, recordColumns), { id: after.id, trail, changeNumber });

export type WorkRow = ReturnType<typeof workRowOf>;

export const saveWorkRows = (tx: Sql, rows: readonly WorkRow[]) =>
  updateParcelRows(tx, [...recordColumns, 'trail', 'changeNumber'], rows);

/** Writes the work record of any number of parcels, each at most once. */
export const saveWork = ({ tx, changeNumber }: ProjectWrite, steps: readonly WorkStep[]) =>
  saveWorkRows(
    tx,
    steps.map((step) => workRowOf(step, changeNumber)),
  );
