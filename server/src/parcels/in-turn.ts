import type { FastifyRequest } from 'fastify';
import type { UserContext } from '../access/context';
import { takeTurn } from '../http/take-turn';

const MANY = 500;

/** A write to a few parcels should not wait behind imports and exports; one to thousands is as heavy. */
export const inTurnIfMany = <Result>(
  parcels: readonly unknown[],
  context: UserContext,
  request: FastifyRequest,
  work: () => Promise<Result>,
) => (parcels.length > MANY ? takeTurn(context, request, work) : work());
