import { isUnfinished, statuses } from '@pestwork/core';
import { sql } from 'kysely';
import type { ProjectWrite } from '../ledger/project-write';
import { COUNTER_DIGITS, newIdStem, pendingFields, type ParcelRow } from '../parcels/rows';

const groundColumns = ['code', 'address', 'areaHundredths', 'lat', 'lng', 'polygonWkt'] as const;

interface Source {
  sourceId: string;
  onlyUnfinished: boolean;
  /** Who keeps their parcels. With nobody, imported assignees who have yet to join are dropped too. */
  assigneeIds: string[];
}

/** Copies another project's parcels as pending ones, without their leaving the database. */
export function copyParcels(write: ProjectWrite, { sourceId, onlyUnfinished, assigneeIds }: Source) {
  const { tx } = write;
  const place = sql`row_number() over (order by id) - 1`;
  const counter =
    tx.kind === 'sqlite'
      ? sql`format(${`%0${COUNTER_DIGITS}x`}, ${place})`
      : sql`lpad(to_hex(${place}), ${COUNTER_DIGITS}, '0')`;
  const made = {
    id: sql`${newIdStem()} || ${counter}`,
    ...pendingFields(write),
    ...(assigneeIds.length > 0 && {
      assigneeId: sql`case when "assigneeId" in (${sql.join(assigneeIds)}) then "assigneeId" end`,
      assigneeEmail: sql.ref('assigneeEmail'),
    }),
  };

  return tx
    .insertInto('parcels')
    .columns([...groundColumns, ...(Object.keys(made) as (keyof ParcelRow)[])])
    .expression(
      tx
        .selectFrom('parcels')
        .select(groundColumns)
        .select(Object.entries(made).map(([column, value]) => sql`${value}`.as(`new_${column}`)))
        .where('projectId', '=', sourceId)
        .$if(onlyUnfinished, (query) => query.where('status', 'in', statuses.filter(isUnfinished))),
    )
    .execute();
}
