import type { ProjectContext } from '../access/context';
import { digest } from '../access/secrets';
import { noticeRestore, witnessTo } from './restores';

/** A phone has every change before `changeNumber`, and of that one the parcels up to `lastId`, or all. */
export interface Position {
  changeNumber: number;
  lastId?: string;
}

const CURSOR = /^(?:([\w.-]+)~)?([\w-]{16})\.(\d{1,15})(?:\.([\w-]{1,64}))?$/;

/** Change numbers mean something only within one project of one database. */
const originOf = ({ databaseId, projectId }: ProjectContext) => digest(databaseId + projectId).slice(0, 16);

export async function writeCursor(context: ProjectContext, { changeNumber, lastId }: Position) {
  const position = [originOf(context), changeNumber, ...(lastId ? [lastId] : [])].join('.');
  return `${await witnessTo(context, changeNumber)}~${position}`;
}

export const isCursor = (text: string) => CURSOR.test(text);

/**
 * Where a poll goes on from. There is no position if the cursor is another project's, or from before a
 * restore, which this may be the first to notice: use the context that it gives.
 */
export async function readCursor(admitted: ProjectContext, cursor = '', lastReceipt?: string) {
  const [, witness, origin, number, lastId] = CURSOR.exec(cursor) ?? [];
  const { context, lost } = await noticeRestore(admitted, witness, lastReceipt);
  const changeNumber = Number(number);
  const holds =
    origin === originOf(context) && changeNumber <= context.latestChange && !lost.includes(witness);
  return { context, position: holds ? { changeNumber, lastId } : undefined };
}
