import { among } from '../database/bulk';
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

export const voidResetRequests = ({ tx, projectId }: ProjectWrite, parcelIds: string[]) =>
  tx
    .updateTable('decisions')
    .set({ state: 'superseded' })
    .where('projectId', '=', projectId)
    .where('state', '=', 'waiting')
    .where('kind', '=', 'reset_request')
    .where(among(tx, 'parcelId', parcelIds))
    .execute();
