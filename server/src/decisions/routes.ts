import { endpoints, limits } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { stampOf } from '../access/context';
import { route } from '../http/route';
import { inTurnIfMany } from '../parcels/in-turn';
import { decide, settleRefusedCompletion } from './decide';
import { selectLatest, selectOwnStates } from './queries';
import { repeatRuling } from './rulings';

const waiting = { state: 'waiting', limit: limits.decisionsAtOnce } as const;
const dismissed = { state: 'dismissed', limit: limits.dismissalsListed } as const;

export function decisionRoutes(app: FastifyInstance) {
  route(app, endpoints.listDecisions, async ({ database, projectId }) => ({
    waiting: await selectLatest(database.read, projectId, waiting),
    dismissed: await selectLatest(database.read, projectId, dismissed),
  }));
  route(app, endpoints.decide, (context, { body, request }) =>
    inTurnIfMany(body.entryIds, context, request, () => decide(context, body)),
  );
  route(app, endpoints.repeatRuling, async (context, { body, request }) => {
    await inTurnIfMany(body.actionIds, context, request, () => repeatRuling(context, body));
    return stampOf(context);
  });
  route(app, endpoints.lookUpDecisions, async (context, { body }) => ({
    ...stampOf(context),
    decisions: await selectOwnStates(context.database.read, context.user.id, body.actionIds),
  }));
  route(app, endpoints.listRefusedCompletions, async ({ database, projectId }) => ({
    entries: await selectLatest(database.read, projectId, { ...waiting, kind: 'refused_completion' }),
  }));
  route(app, endpoints.settleRefusedCompletion, (context, { params, body }) =>
    settleRefusedCompletion(context, params.entryId, body.decision),
  );
}
