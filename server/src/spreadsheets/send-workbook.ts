import { WORKBOOK_TYPE } from '@pestwork/core';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

export interface WorkbookFile {
  /** The parts of its name, without the extension. They may be users' text. */
  nameParts: string[];
  content: Buffer;
}

/** File systems allow 255 bytes, and a Korean letter takes three. */
const MOST_PART_CHARACTERS = 40;

const safeNamePart = (part: string) =>
  Array.from(part.replace(/[^\p{L}\p{N}-]+/gu, ' ').trim())
    .slice(0, MOST_PART_CHARACTERS)
    .join('');

export function sendWorkbook(reply: FastifyReply, { nameParts, content }: WorkbookFile) {
  const name = `${nameParts.map(safeNamePart).filter(Boolean).join('_')}.xlsx`;
  const disposition = contentDisposition(name, { fallback: name.replace(/[^ -~]+/g, '_') });
  return reply.type(WORKBOOK_TYPE).header('content-disposition', disposition).send(content);
}
