import multipart from '@fastify/multipart';
import { endpoints, limits } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { takeTurn } from '../http/take-turn';
import { sendWorkbook } from '../spreadsheets/send-workbook';
import { importParcels } from './import-parcels';
import { createReaderPool } from './reader-pool';
import { importTemplate } from './template';
import { readUpload } from './upload';

export async function importRoutes(app: FastifyInstance) {
  await app.register(multipart, {
    limits: { fileSize: limits.importBytes, files: 1, fields: 10, fieldSize: 4096 },
  });
  const readers = createReaderPool();
  app.addHook('onClose', () => readers.close());

  route(app, endpoints.importParcels, (context, { request }) =>
    takeTurn(
      context,
      request,
      async ({ file, mapping, commit }) => importParcels(context, await readers.read(file, mapping), commit),
      () => readUpload(request),
    ),
  );
  route(app, endpoints.readImportTemplate, async (_, { reply }) =>
    sendWorkbook(reply, await importTemplate()),
  );
}
