import type { FastifyRequest } from 'fastify';
import type { UserContext } from '../access/context';
import { clientBehind } from '../limits/client';

/**
 * Runs heavy `work` in the account's turn, on what `receive` read of an upload.
 * Send a file after the turn, since a download goes at the reader's pace.
 */
export const takeTurn = <Result, Given = undefined>(
  { user }: UserContext,
  request: FastifyRequest,
  work: (given: Given) => Promise<Result>,
  receive?: () => Promise<Given>,
) => request.server.services.heavyWork({ userId: user.id, client: clientBehind(request), receive, work });
