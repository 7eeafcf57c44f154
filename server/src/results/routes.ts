import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { takeTurn } from '../http/take-turn';
import { sendWorkbook } from '../spreadsheets/send-workbook';
import { resultList } from './result-list';

export function resultRoutes(app: FastifyInstance) {
  route(app, endpoints.readResultList, async (context, { request, reply }) =>
    sendWorkbook(reply, await takeTurn(context, request, () => resultList(context))),
  );
}
