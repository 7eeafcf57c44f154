import type { Tables } from '../database/tables';
import type { ProjectWrite } from '../ledger/project-write';

export const findRequest = ({ tx, projectId }: ProjectWrite, requestId: string) =>
  tx
    .selectFrom('requests')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('requestId', '=', requestId)
    .executeTakeFirst();

export const insertRequest = (
  { tx, projectId }: ProjectWrite,
  request: Omit<Tables['requests'], 'projectId'>,
) =>
  tx
    .insertInto('requests')
    .values({ ...request, projectId })
    .execute();
