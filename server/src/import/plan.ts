import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  MOST_CHANGES_LISTED,
  parcelTitle,
  toHundredths,
  type ImportNotice,
  type ImportResult,
  type Point,
} from '@pestwork/core';
import { inChunks } from '../database/bulk';
import type { NewParcel, ParcelRow } from '../parcels/rows';
import type { Paddy, PaddyIndex } from './paddies';
import type { ListedParcel } from './reading/read-parcels';
import { attempt, RowFault, shorten, toRowError } from './reading/row-fault';
import { placeRow, renumberedAmong, type Placement } from './renumbering';
import {
  fieldOfColumn,
  importedColumns,
  revise,
  shownValue,
  surprisesIn,
  type Assignee,
  type ImportedColumn,
} from './revise';

/** An area this many times greater or smaller than its outline is pointed out. */
const BADLY_OFF = 2;

/** What a plan rests on. */
export interface ProjectState {
  /** The parcels that the list names, by code. */
  known: Map<string, ParcelRow>;
  paddies: PaddyIndex;
  members: readonly { userId: string; email: string }[];
}

/** What saving the valid rows would do to the project. */
export class ImportPlan {
  readonly additions: NewParcel[] = [];
  /** Known parcels as they will be. Those that the list leaves as they are need not reach the phones again. */
  readonly revisions: { before: ParcelRow; after: ParcelRow }[] = [];
  /** The columns in which any revision differs. Only these are written. */
  readonly revisedColumns = new Set<ImportedColumn>();
  readonly findings: Pick<ImportResult, 'notices' | 'errors' | 'changes'> = {
    notices: [],
    errors: [],
    changes: [],
  };
  updated = 0;
  totalHundredths = 0;

  private readonly memberIds: Map<string, string>;
  private readonly emails: Map<string | null, string>;

  private constructor(private readonly project: ProjectState) {
    this.memberIds = new Map(project.members.map(({ email, userId }) => [email, userId]));
    this.emails = new Map(project.members.map(({ email, userId }) => [userId, email]));
  }

  /** Works in slices, so that other requests are answered in between. */
  static async of(list: readonly ListedParcel[], project: ProjectState) {
    const placements: Placement[] = [];
    for (const slice of inChunks(list)) {
      placements.push(
        ...slice.map((listed) => placeRow(listed, project.known.get(listed.code), project.paddies)),
      );
      await nextTurn();
    }
    const isRenumbered = renumberedAmong(placements);
    const plan = new ImportPlan(project);
    for (const slice of inChunks(placements)) {
      for (const placement of slice) plan.take(placement, isRenumbered(placement));
      await nextTurn();
    }
    return plan;
  }

  private take({ listed, known, twin }: Placement, isRenumbered: boolean) {
    const fault = attempt(() => {
      if (isRenumbered && known)
        throw new RowFault('code', 'code_moved', { other: known.address ?? `${known.lat}, ${known.lng}` });
      if (isRenumbered) throw new RowFault('code', 'place_taken', { other: twin?.code });
      const hundredths = known ? this.update(known, listed) : this.add(listed, twin);
      this.totalHundredths += hundredths;

      const ratio = hundredths / toHundredths(listed.position?.outlineM2 ?? NaN);
      if (ratio > BADLY_OFF || ratio < 1 / BADLY_OFF) this.notice('area_disagrees', listed);
    });
    if (fault) this.findings.errors.push(toRowError(listed.row, fault, listed.code));
  }

  private add(listed: ListedParcel, twin?: Paddy) {
    const { areaM2, position } = listed;
    if (areaM2 === undefined || !position) throw new RowFault('code', 'new_parcel_incomplete');
    this.additions.push({ ...listed, areaM2, ...position, ...this.assigneeOf(listed) });

    if (!this.project.paddies.isEmpty) this.noticeDouble(listed, position, twin);
    return toHundredths(areaM2);
  }

  private noticeDouble(listed: ListedParcel, position: Point, twin?: Paddy) {
    const { paddies, known } = this.project;
    const lookalike = paddies.withCodeLike(listed.code);
    // Where the address is the code, correcting it leaves the old parcel at that spot and out of the list.
    const double = twin ?? paddies.atSpot(position).find(({ code }) => !known.has(code));
    if (lookalike) this.notice('similar_code', listed, lookalike);
    else if (double) this.notice('same_place', listed, double);
  }

  private update(before: ParcelRow, listed: ListedParcel) {
    const after = revise(before, listed, this.assigneeOf(listed));
    const differing = importedColumns.filter((column) => after[column] !== before[column]);
    this.updated += 1;
    for (const kind of surprisesIn(before, after, listed)) this.notice(kind, { ...after, row: listed.row });
    if (differing.length === 0) return after.areaHundredths;

    for (const column of differing) this.revisedColumns.add(column);
    if (this.revisions.push({ before, after }) <= MOST_CHANGES_LISTED) {
      const byField = new Map(differing.map((column) => [fieldOfColumn[column], column]));
      const values = [...byField].map(([field, column]) => {
        const [from = null, to = null] = [before, after]
          .map((row) => shownValue(row, column, this.emails))
          .map((value) => (field === 'polygon' && value ? shorten(String(value)) : value));
        return { field, from, to };
      });
      this.findings.changes.push({
        row: listed.row,
        parcelCode: before.code,
        title: parcelTitle(before),
        values,
      });
    }
    return after.areaHundredths;
  }

  /** Someone who is not a member yet is remembered by address, and assigned on joining. */
  private assigneeOf({ assigneeEmail }: ListedParcel): Assignee | undefined {
    if (!assigneeEmail) return undefined;
    const assigneeId = this.memberIds.get(assigneeEmail) ?? null;
    return { assigneeId, assigneeEmail: assigneeId ? null : assigneeEmail };
  }

  private notice(
    kind: ImportNotice['kind'],
    parcel: Pick<Paddy, 'code' | 'address'> & { row: number },
    other?: Paddy,
  ) {
    this.findings.notices.push({
      kind,
      row: parcel.row,
      parcelCode: parcel.code,
      title: parcelTitle(parcel),
      otherCode: other?.code,
    });
  }
}
