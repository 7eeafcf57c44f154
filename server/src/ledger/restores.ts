import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { ProjectContext } from '../access/context';
import { findRole } from '../access/role-queries';
import { batched } from '../database/batched';
import { insertRows } from '../database/bulk';
import { readDatabaseId } from '../database/database';
import { lookUp } from '../database/look-up';
import type { Sql } from '../database/sql';
import { nextEntryRow } from './log';
import { lockProjectRows, selectLastEntryNumbers } from './queries';
import { databaseTagOf, readWitness, witnessOf, type Witness } from './receipts';

type WriteKey = Record<'projectId' | 'changeNumber', string>;

const selectMarks = lookUp(['projectId', 'changeNumber'], (db, given) =>
  db
    .selectFrom(given)
    .innerJoin('projectWrites as write', (join) =>
      join
        .onRef('write.projectId', '=', 'given.projectId')
        .on('write.changeNumber', '=', sql<number>`cast(given."changeNumber" as bigint)`),
    )
    .select(['given.at', 'mark']),
);

const findCommittedMark = batched(({ read }, writes: WriteKey[]) => selectMarks(read, writes));

/** A project's first write, and those from before 0.2.0, have none. */
async function markOf({ database, projectId }: ProjectContext, changeNumber: number, tx?: Sql) {
  const key = { projectId, changeNumber: String(changeNumber) };
  const write = tx ? (await selectMarks(tx, [key]))[0] : await findCommittedMark(database, key);
  return write?.mark ?? '';
}

/** The witness to one of the project's writes. Pass `tx` for one that is not committed yet. */
export const witnessTo = async (context: ProjectContext, changeNumber: number, tx?: Sql) =>
  witnessOf(context, { changeNumber, mark: await markOf(context, changeNumber, tx) });

export async function findLastRestore(db: Sql, since = '') {
  const restore = await db
    .selectFrom('restores')
    .selectAll()
    .where('restoredAt', '>=', since)
    .orderBy('restoredAt', 'desc')
    .executeTakeFirst();
  return restore ?? null;
}

/**
 * Gives the database a new id, at which phones load it afresh and resend their work, and tells every
 * project. The backup is dated by its last log entry up to `wholeUntil`: later ones may be from afterwards.
 */
export async function recordRestore(tx: Sql, now: string, wholeUntil = now) {
  await tx.updateTable('meta').set({ databaseId: randomUUID() }).execute();
  const { last } = await tx
    .selectFrom('logEntries')
    .select(({ fn }) => fn.max<string | null>('serverTime').as('last'))
    .where('serverTime', '<=', wholeUntil)
    .executeTakeFirstOrThrow();
  const backupAt = last ?? wholeUntil;
  await tx.insertInto('restores').values({ restoredAt: now, backupAt }).execute();

  const ids = (await tx.selectFrom('projects').select('id').execute()).map(({ id }) => id);
  const projects = await lockProjectRows(tx, ids);
  const lastNumbers = await selectLastEntryNumbers(tx, ids);
  const entries = projects.map(({ id: projectId }) =>
    nextEntryRow(lastNumbers, { projectId, now }, { action: 'restore', clientTime: backupAt }),
  );
  await insertRows(tx, 'logEntries', entries);
}

/** The request may have been admitted long ago: since then the project may have moved on, or been deleted. */
async function isLost(context: ProjectContext, receipt: string | undefined) {
  if (!receipt) return false;
  const { database, projectId, user, latestChange } = context;
  const { changeNumber, mark } = readWitness(context, receipt);
  const isHeld =
    mark === (await markOf(context, changeNumber)) && (mark !== '' || changeNumber <= latestChange);
  return !isHeld && (await findRole(database.read, { projectId, userId: user.id })) !== undefined;
}

/** Whether no restore that is on record explains why the write is missing. */
const isNews = async (db: Sql, { databaseTag, givenAt }: Witness) =>
  databaseTag === databaseTagOf(await readDatabaseId(db)) || !(await findLastRestore(db, givenAt()));

/**
 * Looks for the writes that a phone has receipts for. One that is missing shows a database put back by hand,
 * and is recorded as a restore. Gives those receipts, and the context with the database's id afterwards.
 */
export async function noticeRestore(context: ProjectContext, ...receipts: (string | undefined)[]) {
  const { database, now } = context;
  const missing = await Promise.all(receipts.map((receipt) => isLost(context, receipt)));
  const lost = receipts.filter((_, at) => missing[at]);
  if (lost.length === 0) return { context, lost };

  for (const witness of lost.map((receipt = '') => readWitness(context, receipt))) {
    if (!witness.isGenuine() || !(await isNews(database.read, witness))) continue;
    await database.write(async (tx) => {
      // Of the phones that bring the news at once, the first takes this lock and the others see its work.
      if (tx.kind === 'postgres') await tx.selectFrom('meta').selectAll().forUpdate().execute();
      if (await isNews(tx, witness)) await recordRestore(tx, now, witness.givenAt());
    });
  }
  return { context: { ...context, databaseId: await readDatabaseId(database.read) }, lost };
}
