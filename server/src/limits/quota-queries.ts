import type { Sql } from '../database/sql';

const ownedBy = (db: Sql, ownerId: string) => db.selectFrom('projects').where('ownerId', '=', ownerId);

export async function countOwnedProjects(db: Sql, ownerId: string) {
  const { count } = await ownedBy(db, ownerId)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function sumStoredBytes(db: Sql, ownerId: string) {
  const { bytes } = await ownedBy(db, ownerId)
    .innerJoin('projectSizes', 'projectSizes.projectId', 'projects.id')
    .select(({ fn }) => fn.sum<number | null>('bytes').as('bytes'))
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}

export const addStoredBytes = (tx: Sql, projectId: string, bytes: number) =>
  tx
    .insertInto('projectSizes')
    .values({ projectId, bytes })
    .onConflict((conflict) =>
      conflict.column('projectId').doUpdateSet((eb) => ({ bytes: eb('projectSizes.bytes', '+', bytes) })),
    )
    .execute();
