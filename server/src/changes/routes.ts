import { endpoints, parcelReplyOf, type QueuedAction } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { stampOf, type ProjectContext } from '../access/context';
import { passHeldVerdicts } from '../decisions/rulings';
import { route } from '../http/route';
import { noticeRestore } from '../ledger/restores';
import { applyActions } from './apply';

const applyOne = async (context: ProjectContext, action: QueuedAction) =>
  parcelReplyOf((await applyActions(context, [action])).outcomes[0]);

export function changeRoutes(app: FastifyInstance) {
  route(app, endpoints.changeStatus, (context, { params: { parcelId }, body }) =>
    applyOne(context, { ...body, kind: 'status_change', parcelId }),
  );

  route(app, endpoints.addNote, (context, { params: { parcelId }, body }) =>
    applyOne(context, { ...body, kind: 'note', parcelId }),
  );

  route(app, endpoints.sendChanges, async (admitted, { body }) => {
    const { databaseId = admitted.databaseId, lastReceipt, changes } = body;
    const { context } = await noticeRestore(admitted, lastReceipt);
    if (databaseId !== context.databaseId || changes.length === 0)
      return { ...stampOf(context), outcomes: [] };
    const answers = await applyActions(context, changes);
    await passHeldVerdicts(context);
    return { ...stampOf(context), ...answers };
  });
}
